import { groupByVowelContext, orderInVowelBlocks } from '../content/vowel-blocks';
import { WORD_POSITIONS, type WordPosition } from '../content/word-rules';
import type { WordRow } from '../content/word-table';

function selectPosition(rows: WordRow[], position: WordPosition): WordRow[] {
  return rows.filter((row) => row.position === position);
}

/** Takes one item from each list in turn. */
function interleave<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ item }) => item);
}

export function orderWords(rows: WordRow[], position: WordPosition): WordRow[] {
  return orderInVowelBlocks(selectPosition(rows, position));
}

/** Cycles through initial, medial and final, so that any session practises all three equally. */
export function orderUtterances(rows: WordRow[]): WordRow[] {
  return interleave(WORD_POSITIONS.map((position) => orderWords(rows, position)));
}

/** Keeps familiar words first as far as it can while the vowel context changes with every word. */
export function orderBombardment(rows: WordRow[]): WordRow[] {
  const remaining = interleave(WORD_POSITIONS.map((position) => selectPosition(rows, position)));
  const ordered: WordRow[] = [];
  while (remaining.length > 0) {
    const previousContext = ordered.at(-1)?.word.vowelContext;
    // A context with more than half of the remaining words must take every other slot from here.
    const majorityGroup = [...groupByVowelContext(remaining).values()].find(
      (group) => group.length > remaining.length / 2,
    );
    const next = (majorityGroup ?? remaining).find(
      (row) => row.word.vowelContext !== previousContext,
    );
    if (!next) throw new Error(`Vowel context "${previousContext}" has over half of the words`);
    ordered.push(...remaining.splice(remaining.indexOf(next), 1));
  }
  return ordered;
}
