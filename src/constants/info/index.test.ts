import { SCORES } from '@/domain/accuracy';
import { AUDIENCES } from '@/domain/audience';
import { LEVELS, MODULE_IDS } from '@/domain/steps';

import { getInfoPage, INFO_PAGE_IDS } from '.';

const PRODUCTION_LEVELS = ['isolation', 'word', 'phrase', 'sentence'];

function getPageText({ title, intro, steps, scoring = [], sectionsTitle, sections }) {
  return [
    title,
    intro,
    ...steps,
    ...scoring.flatMap(({ term, text }) => [term, text]),
    sectionsTitle,
    ...sections.flatMap((section) => [section.title, section.text]),
  ].join('\n');
}

function getPages(pageIds, audiences = AUDIENCES, moduleIds = MODULE_IDS) {
  return pageIds.flatMap((pageId) =>
    audiences.flatMap((audience) =>
      moduleIds.map((moduleId) => getInfoPage(pageId, { moduleId, audience })),
    ),
  );
}

function findMatchingLines(pages, pattern) {
  return pages
    .flatMap((page) => getPageText(page).split('\n'))
    .filter((line) => pattern.test(line));
}

describe('every info page', () => {
  it.each(INFO_PAGE_IDS)('%s has steps, sections and no empty text', (pageId) => {
    for (const page of getPages([pageId])) {
      expect(page.steps.length).toBeGreaterThanOrEqual(2);
      expect(page.sections.length).toBeGreaterThanOrEqual(2);
      expect(getPageText(page).split('\n')).not.toContain('');
    }
  });

  it.each([
    ['emoji', /\p{Extended_Pictographic}/u],
    ['British spelling', /practis|colour|neighbour|programme|centre|recognis/i],
    ['straight quotes', /['"]/],
    ['failed interpolation', /undefined|\[object/],
  ])('contains no %s', (_description, pattern) => {
    expect(findMatchingLines(getPages(INFO_PAGE_IDS), pattern)).toEqual([]);
  });

  it('omits stars and the finch for adults', () => {
    const pages = getPages(INFO_PAGE_IDS, ['adult', 'self']);
    expect(findMatchingLines(pages, /\bstars?\b|finch/i)).toEqual([]);
  });

  it('omits "student" and "learner" for an adult alone', () => {
    const pages = getPages(INFO_PAGE_IDS, ['self']);
    expect(findMatchingLines(pages, /student|learner/i)).toEqual([]);
  });
});

describe('drill pages', () => {
  it('have the level titles', () => {
    expect(getPages(LEVELS, ['child'], ['R']).map(({ title }) => title)).toEqual([
      'Bombardment',
      'Discrimination',
      'Isolation',
      'Word drills',
      'Phrase drills',
      'Sentence drills',
    ]);
  });

  it('have the five strategy notes', () => {
    for (const { sections } of getPages(LEVELS)) {
      expect(sections.map(({ title }) => title)).toEqual([
        'Vocabulary',
        'Listening and memory',
        'Expanding utterances',
        'Grammar',
        '“Wh” questions',
      ]);
    }
  });

  it('have distinct notes for each level, audience and sound', () => {
    const notes = getPages(LEVELS).flatMap(({ sections }) => sections.map(({ text }) => text));
    expect(notes.filter((note, index) => notes.indexOf(note) !== index)).toEqual([]);
  });

  it('explain the advancement rule', () => {
    for (const { scoring } of getPages(LEVELS)) {
      expect(scoring.map(({ term }) => term)).toContain('Moving up');
    }
  });

  it('explain each score button at the production levels', () => {
    for (const { scoring } of getPages(PRODUCTION_LEVELS)) {
      expect(scoring.map(({ score }) => score)).toEqual(expect.arrayContaining([...SCORES]));
    }
  });

  it.each([
    ['R', 'child', 'wabbit'],
    ['S', 'child', 'thun'],
    ['L', 'child', 'wion'],
    ['R', 'adult', '“lock” for “rock'],
    ['S', 'self', '“shock” for “sock'],
    ['L', 'self', '“ramp” for “lamp'],
  ])('describe the typical %s error for audience %s', (moduleId, audience, expectedError) => {
    const { scoring } = getInfoPage('word', { moduleId, audience });
    expect(scoring.find(({ score }) => score === 'incorrect').text).toContain(expectedError);
  });

  it('address the facilitator of a child', () => {
    for (const { intro } of getPages(LEVELS, ['child'])) expect(intro).toMatch(/the child/i);
  });

  it('omit "child" for adults', () => {
    expect(findMatchingLines(getPages(LEVELS, ['adult', 'self']), /child/i)).toEqual([]);
  });

  it('address an adult alone in the second person', () => {
    for (const { intro } of getPages(LEVELS, ['self'])) expect(intro).toMatch(/\byour?\b/i);
  });

  it('explain self-scoring with Compare to an adult alone', () => {
    for (const { steps } of getPages(PRODUCTION_LEVELS, ['self'])) {
      expect(steps.join(' ')).toMatch(/Record.*Compare.*Score/);
    }
  });

  it('omit Compare for audiences without that control', () => {
    expect(findMatchingLines(getPages(LEVELS, ['child', 'adult']), /Compare/)).toEqual([]);
  });

  it('omit Undo and Skip at the listening levels', () => {
    expect(findMatchingLines(getPages(['bombard', 'discrim']), /Undo|Skip/)).toEqual([]);
  });
});

describe('program page', () => {
  it('says when to see a speech-language pathologist', () => {
    for (const { sections } of getPages(['program'])) {
      expect(sections.map(({ title }) => title)).toContain(
        'When to see a speech-language pathologist',
      );
    }
  });

  it('discloses that the app has had no clinical trial', () => {
    for (const page of getPages(['program'])) {
      expect(getPageText(page)).toContain('no clinical trial');
    }
  });
});
