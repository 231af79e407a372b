import { createBombardmentEvent, createCounts } from './__fixtures__/session-fixture';
import { calculateAccuracy, countScores, formatAccuracy, meetsThreshold } from './accuracy';

it('counts approximations as attempted and not correct', () => {
  const counts = { correctCount: 10, incorrectCount: 8, approxCount: 2, heardCount: 0 };
  expect(formatAccuracy(counts)).toBe('50%');
});

it.each([
  [17, 20, '85%'],
  [39, 49, '79.5%'],
  [2, 3, '66.6%'],
  [29, 50, '58%'],
  [1999, 2000, '99.9%'],
  [0, 20, '0%'],
  [20, 20, '100%'],
])('formats %i of %i as %s', (correctCount, attemptedCount, expectedText) => {
  expect(formatAccuracy(createCounts(correctCount, attemptedCount))).toBe(expectedText);
});

it.each([
  [16, 20, 80, true],
  [39, 49, 80, false],
  [29, 50, 58, true],
  [99, 100, 100, false],
])('compares %i of %i with threshold %i as %s', (correctCount, attemptedCount, percent, isMet) => {
  expect(meetsThreshold(createCounts(correctCount, attemptedCount), percent)).toBe(isMet);
});

it('gives Bombardment no accuracy instead of 0%', () => {
  expect(calculateAccuracy(createBombardmentEvent(40))).toBeNull();
  expect(formatAccuracy(createBombardmentEvent(40))).not.toContain('%');
});

it('leaves skipped trials out of the counts', () => {
  const scores = ['correct', 'skipped', 'approx', 'correct', 'incorrect', 'skipped'] as const;
  expect(countScores(scores.map((score) => ({ score })))).toEqual({
    correctCount: 2,
    incorrectCount: 1,
    approxCount: 1,
    heardCount: 0,
  });
});
