import type { ModuleId } from '@/domain/steps';

import { createLexicon } from './lexicon';
import { parseTargetWord, type WordPosition } from './word-rules';

type WordCase = [ModuleId, WordPosition, string, string];

const lexicon = createLexicon();

test('returns the phonemes, the bracketed range and the syllable count', () => {
  expect(parseTargetWord('pa[rr]ot', 'medial', 'R', lexicon).value).toEqual({
    text: 'parrot',
    phonemes: ['P', 'EH1', 'R', 'AH0', 'T'],
    targetPhonemeIndex: 2,
    targetStartIndex: 2,
    targetEndIndex: 4,
    syllableCount: 2,
    vowelContext: 'air',
  });
});

test('counts "ire" as one syllable', () => {
  expect(parseTargetWord('f[ire]', 'final', 'R', lexicon).value?.syllableCount).toBe(1);
});

test.each<WordCase>([
  ['R', 'initial', '[r]abbit', 'AE'],
  ['R', 'medial', 'zeb[r]a', 'AH'],
  ['R', 'medial', 'b[ir]d', 'er'],
  ['R', 'final', 'st[ar]', 'ar'],
  ['R', 'final', 'd[oor]', 'or'],
  ['R', 'final', 'd[eer]', 'ear'],
  ['R', 'final', 'f[ire]', 'ire'],
  ['R', 'final', 'tig[er]', 'er'],
  ['S', 'initial', '[c]ity', 'IH'],
  ['S', 'medial', 'ba[s]ket', 'AE'],
  ['S', 'final', 'fo[x]', 'AA'],
  ['S', 'final', 'hou[s]e', 'AW'],
  ['L', 'medial', 'ba[ll]oon', 'UW'],
  ['L', 'medial', 'pi[l]ot', 'AY'],
  ['L', 'final', 'app[l]e', 'AH'],
])('%s %s accepts %s with vowel context %s', (moduleId, position, cell, expectedContext) => {
  const { value } = parseTargetWord(cell, position, moduleId, lexicon);
  expect(value?.vowelContext).toBe(expectedContext);
});

test.each<WordCase>([
  ['R', 'initial', 'rabbit', 'one pair of brackets'],
  ['R', 'initial', '[r]zzt', 'is not in the dictionary'],
  ['R', 'initial', '[r]ead', 'has more than one pronunciation'],
  ['R', 'initial', '[r]adio', 'has 3 syllables'],
  ['R', 'initial', '[r]iver', 'has 2 R sounds'],
  ['S', 'final', 'no[s]e', 'has 0 S sounds'],
  ['L', 'medial', 'wa[l]k', 'has 0 L sounds'],
  ['R', 'initial', '[wr]ist', 'must start with the letter r'],
  ['S', 'initial', '[s]poon', 'must start with S before a vowel'],
  ['R', 'medial', 't[r]ain', 'word-initial blend'],
  ['L', 'medial', 'be[ll]', 'neither first nor last'],
  ['L', 'final', 'sa[l]ad', 'must end with L'],
  ['S', 'final', 'cat[s]', 'plural'],
  ['R', 'initial', 'r[a]bbit', 'does not spell R'],
  ['S', 'medial', 'res[c]ue', 'does not spell S'],
  ['R', 'medial', 'pa[r]rot', 'both letters of "rr"'],
  ['S', 'initial', 'sea[s]on', 'not at its initial S'],
  ['R', 'final', 'sta[r]', 'vowel letters before R'],
])('%s %s rejects %s: %s', (moduleId, position, cell, expectedCause) => {
  expect(parseTargetWord(cell, position, moduleId, lexicon)).toEqual({
    causes: [expect.stringContaining(expectedCause)],
  });
});

test('prefers an override to the dictionary', () => {
  const overridden = createLexicon(new Map([['route', ['R', 'AW1', 'T']]]));
  expect(parseTargetWord('[r]oute', 'initial', 'R', overridden).value?.vowelContext).toBe('AW');
});
