import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MODULE_IDS } from '@/domain/steps';

import { listClips } from './clips';
import { readModuleContent } from './module-content';
import { formatProblem } from './problem';

const WORD_HEADER = 'word,picture,phrase,sentence';
const DISCRIMINATION_HEADER = 'ageGroup,word,errorPhonemes';
let contentDirectory: string;

function writeLines(relativePath: string, lines: string[]) {
  writeFileSync(path.join(contentDirectory, relativePath), lines.join('\n'));
}

function createWordLine(cell: string) {
  const word = cell.replace(/[[\]]/g, '');
  return `${cell},${word}.svg,a big ${word},I like the ${word}.`;
}

function writeWords(position: string, cells: string[]) {
  writeLines(`R/${position}.csv`, [WORD_HEADER, ...cells.map(createWordLine)]);
}

function listProblems() {
  return readModuleContent('R', contentDirectory).problems.map(formatProblem).join('\n');
}

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'module-content-'));
  mkdirSync(path.join(contentDirectory, 'R'));
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

test.each(MODULE_IDS)('the tables of module %s break no rule', (moduleId) => {
  expect(readModuleContent(moduleId).problems.map(formatProblem)).toEqual([]);
});

describe('problems', () => {
  test('a bad row is named by file, line and cause', () => {
    writeWords('initial', ['[r]ug', '[r]iver']);
    expect(listProblems()).toContain('initial.csv:3: word "[r]iver" (R IH1 V ER0) has 2 R sounds');
  });

  test('a table has 120 rows', () => {
    writeWords('initial', ['[r]ug']);
    expect(listProblems()).toContain('initial.csv: has 1 rows, expected 120');
  });

  test('no vowel context has more than half of a table', () => {
    writeWords('final', Array(61).fill('tig[er]'));
    expect(listProblems()).toContain('vowel context "er" has 61 words, expected at most 60');
  });

  test('the first 40 words have four vowel contexts', () => {
    const cells = ['tig[er]', 'st[ar]', 'd[oor]'].flatMap((cell) => Array(40).fill(cell));
    writeWords('final', cells);
    expect(listProblems()).toContain('have 3 vowel contexts, expected at least 4');
  });

  test('homophones are rejected', () => {
    writeWords('final', ['p[ear]', 'p[air]']);
    expect(listProblems()).toContain('final.csv:3: word "pair" repeats or is a homophone of "pear"');
  });

  test('a sentence template is counted across positions', () => {
    writeWords('initial', ['[r]ug', '[r]at']);
    writeWords('final', ['st[ar]']);
    expect(listProblems()).toContain('final.csv:2: sentence template "i like the _"');
  });

  test('an override needs valid phonemes', () => {
    writeLines('R/pronunciations.csv', ['word,phonemes', 'read,R IY D']);
    expect(listProblems()).toContain('pronunciations.csv:2: "IY" is not an ARPAbet');
  });

  test.each([
    ['child,rug,R AH1 G', 'errorPhonemes "R AH1 G" still contains R'],
    ['teen,rug,W AH1 G', 'ageGroup "teen" must be child or adult'],
    ['child,rat,W AE1 T', 'word "rat" has no valid row'],
  ])('the discrimination row %s is rejected', (line, expectedCause) => {
    writeWords('initial', ['[r]ug']);
    writeLines('R/discrimination.csv', [DISCRIMINATION_HEADER, line]);
    expect(listProblems()).toContain(`discrimination.csv:2: ${expectedCause}`);
  });

  test('every prompt is required', () => {
    writeLines('prompts.csv', ['id,text', 'wordIntro,Say the word.']);
    expect(listProblems()).toContain('prompts.csv: id "phraseIntro" is missing');
  });

  test('module.json needs a positive version', () => {
    writeLines('R/module.json', ['{ "version": 0, "picture": "noto:rabbit" }']);
    expect(listProblems()).toMatch(/module\.json: .*\n.*at version/);
  });
});

describe('listClips', () => {
  beforeEach(() => {
    writeWords('final', ['st[ar]']);
    writeLines('R/discrimination.csv', [DISCRIMINATION_HEADER, 'adult,star,S T AA1 L']);
    writeLines('prompts.csv', ['id,text', 'wordIntro,Say {sound}.']);
  });

  test('lists the clips of the valid rows while other tables are missing', () => {
    expect(listClips('R', contentDirectory).map((clip) => clip.relativePath)).toEqual([
      'isolation.mp3',
      'word/star.mp3',
      'phrase/star.mp3',
      'sentence/star.mp3',
      'error/adult/star.mp3',
      'prompts/word-intro.mp3',
    ]);
  });

  test.each([
    ['sentence', 'R'],
    ['error', 'L'],
  ])('the target indexes of a %s clip select %s', (kind, expectedPhoneme) => {
    const [clip] = listClips('R', contentDirectory).filter((item) => item.kind === kind);
    expect(clip.words[clip.targetWordIndex].phonemes[clip.targetPhonemeIndex]).toBe(
      expectedPhoneme,
    );
  });
});
