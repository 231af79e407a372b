import { shuffleWithSeed } from '../content/seeded-shuffle';

/** Five error (E) and five correct (C) trials. */
const BLOCK_TRIALS = [...'EEEEECCCCC'];
/** Four alike in a row, or seven trials of strict alternation. */
const GUESSABLE_PATTERN = /EEEE|CCCC|ECECECE|CECECEC/;

export interface DiscriminationTrial<Pair> {
  pair: Pair;
  isErrorVariant: boolean;
}

/** Returns one flag per trial, true for an error, in `blockCount` distinct blocks of ten. */
function createErrorFlags(blockCount: number, seed: string): boolean[] {
  const blocks: string[] = [];
  for (let attempt = 0; blocks.length < blockCount; attempt += 1) {
    const block = shuffleWithSeed(BLOCK_TRIALS, `${seed}:${attempt}`).join('');
    // The drill wraps around, so the last block is followed by the first.
    const nextBlock = blocks.length === blockCount - 1 ? blocks[0] : '';
    const pattern = [...blocks, block, nextBlock].join('');
    if (!blocks.includes(block) && !GUESSABLE_PATTERN.test(pattern)) blocks.push(block);
  }
  return [...blocks.join('')].map((symbol) => symbol === 'E');
}

/**
 * Orders both versions of each of `pairs`, whose length is a multiple of ten. One version of each
 * pair is in the first half and the other about half the list later, too far apart to remember.
 */
export function orderDiscrimination<Pair>(
  pairs: Pair[],
  seed: string,
): DiscriminationTrial<Pair>[] {
  const shuffledPairs = shuffleWithSeed(pairs, seed);
  const errorFirstPairs = shuffledPairs.slice(0, pairs.length / 2);
  const correctFirstPairs = shuffledPairs.slice(pairs.length / 2);
  const errorQueue = [...errorFirstPairs, ...correctFirstPairs];
  const correctQueue = [...correctFirstPairs, ...errorFirstPairs];
  const blockCount = (2 * pairs.length) / BLOCK_TRIALS.length;
  return createErrorFlags(blockCount, seed).flatMap((isErrorVariant) =>
    (isErrorVariant ? errorQueue : correctQueue)
      .splice(0, 1)
      .map((pair) => ({ pair, isErrorVariant })),
  );
}
