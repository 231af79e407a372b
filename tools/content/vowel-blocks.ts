import type { VowelContext } from '@/domain/vowel-contexts';

const BLOCK_SIZE = 5;

interface HasVowelContext {
  word: { vowelContext: VowelContext };
}

/** Groups in order of first appearance, keeping row order within each. */
export function groupByVowelContext<Row extends HasVowelContext>(rows: Row[]) {
  const groups = new Map<VowelContext, Row[]>();
  for (const row of rows) {
    groups.set(row.word.vowelContext, [...(groups.get(row.word.vowelContext) ?? []), row]);
  }
  return groups;
}

function splitIntoBlocks<Row>(rows: Row[]): Row[][] {
  const blockCount = Math.max(1, Math.round(rows.length / BLOCK_SIZE));
  const getBoundary = (blockIndex: number) => Math.round((blockIndex * rows.length) / blockCount);
  return Array.from({ length: blockCount }, (_, blockIndex) =>
    rows.slice(getBoundary(blockIndex), getBoundary(blockIndex + 1)),
  );
}

/**
 * Orders `rows` as blocks of about five words that share a vowel context. The blocks of each
 * context are spread evenly over the list. Each context has its own phase, so that contexts with
 * equally many blocks do not cluster, and those whose words come first in the table start first.
 */
export function orderInVowelBlocks<Row extends HasVowelContext>(rows: Row[]): Row[] {
  const groups = [...groupByVowelContext(rows).values()];
  return groups
    .flatMap((group, groupIndex) =>
      splitIntoBlocks(group).map((block, blockIndex, blocks) => ({
        block,
        offset: (blockIndex + (groupIndex + 0.5) / groups.length) / blocks.length,
      })),
    )
    .sort((first, second) => first.offset - second.offset)
    .flatMap(({ block }) => block);
}
