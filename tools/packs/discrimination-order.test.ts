import * as fc from 'fast-check';

import { type DiscriminationTrial, orderDiscrimination } from './discrimination-order';

const PAIRS = Array.from({ length: 60 }, (_, index) => index);

function assertForAnySeed(check: (trials: DiscriminationTrial<number>[], pattern: string) => void) {
  const property = fc.property(fc.string(), (seed) => {
    const trials = orderDiscrimination(PAIRS, seed);
    check(trials, trials.map((trial) => (trial.isErrorVariant ? 'E' : 'C')).join(''));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
}

test('each block of ten has five errors', () => {
  assertForAnySeed((_trials, pattern) => {
    const errorCounts = pattern.match(/.{10}/g)?.map((block) => block.match(/E/g)?.length);
    expect(errorCounts).toEqual(Array(12).fill(5));
  });
});

test('never more than three trials in a row are alike, also when the drill wraps around', () => {
  assertForAnySeed((_trials, pattern) => expect(pattern + pattern).not.toMatch(/(.)\1{3}/));
});

test('no block of ten repeats and no long run alternates', () => {
  assertForAnySeed((_trials, pattern) => {
    expect(new Set(pattern.match(/.{10}/g)).size).toBe(12);
    expect(pattern).not.toContain('ECECECEC');
  });
});

test('the two versions of a word are about half the list apart', () => {
  assertForAnySeed((trials) => {
    for (const pair of PAIRS) {
      const [errorIndex, correctIndex] = [true, false].map((isError) =>
        trials.findIndex((trial) => trial.pair === pair && trial.isErrorVariant === isError),
      );
      expect(Math.min(errorIndex, correctIndex)).toBeGreaterThanOrEqual(0);
      expect(Math.abs(Math.abs(errorIndex - correctIndex) - 60)).toBeLessThan(10);
    }
  });
});

test('the order depends on the seed alone', () => {
  expect(orderDiscrimination(PAIRS, 'a')).toEqual(orderDiscrimination(PAIRS, 'a'));
  expect(orderDiscrimination(PAIRS, 'a')).not.toEqual(orderDiscrimination(PAIRS, 'b'));
});
