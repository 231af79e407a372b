import { createHash } from 'node:crypto';

/** Returns a permutation of `items` that depends only on `seed` and the number of items. */
export function shuffleWithSeed<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({
      item,
      sortKey: createHash('sha256').update(`${seed}:${index}`).digest().readUInt32BE(),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
