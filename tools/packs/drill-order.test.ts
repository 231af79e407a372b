import { MODULE_IDS } from '@/domain/steps';

import { readModuleContent } from '../content/module-content';
import { WORD_POSITIONS } from '../content/word-rules';
import type { WordRow } from '../content/word-table';
import { orderBombardment, orderUtterances, orderWords } from './drill-order';

function countContextChanges(rows: WordRow[]) {
  const contexts = rows.map((row) => row.word.vowelContext);
  return contexts.slice(1).filter((context, index) => context !== contexts[index]).length;
}

describe.each(MODULE_IDS)('module %s', (moduleId) => {
  const { wordRows } = readModuleContent(moduleId);

  describe.each(WORD_POSITIONS)('%s words', (position) => {
    const rows = orderWords(wordRows, position);

    test('form blocks of about five words with one vowel context', () => {
      const meanBlockSize = rows.length / (countContextChanges(rows) + 1);
      expect(meanBlockSize).toBeGreaterThan(3.5);
      expect(meanBlockSize).toBeLessThan(7);
    });

    test('keep their table order within a vowel context', () => {
      const context = rows[0].word.vowelContext;
      const lines = rows.filter((row) => row.word.vowelContext === context).map((row) => row.line);
      expect(lines).toEqual([...lines].sort((first, second) => first - second));
    });
  });

  test('every three consecutive utterances have all three positions', () => {
    const positions = orderUtterances(wordRows).map((row) => row.position);
    expect(positions).toEqual(Array(120).fill(WORD_POSITIONS).flat());
  });

  test('bombardment has every word once and changes the vowel context at each', () => {
    const rows = orderBombardment(wordRows);
    expect(new Set(rows).size).toBe(360);
    expect(countContextChanges(rows)).toBe(359);
  });
});

test('bombardment separates a context that has half of the words and comes last', () => {
  const rows = ['ar', 'or', 'air', 'er', 'er', 'er'].map(
    (vowelContext) => ({ position: 'final', word: { vowelContext } }) as WordRow,
  );
  expect(countContextChanges(orderBombardment(rows))).toBe(5);
});
