export const SCORES = ['correct', 'incorrect', 'approx'] as const;
export type Score = (typeof SCORES)[number];
/** `heard` is the unscored response of Bombardment. */
export type ResponseScore = Score | 'heard';

export interface ScoreCounts {
  correctCount: number;
  incorrectCount: number;
  approxCount: number;
  heardCount: number;
}

export function countScores(responses: { score: ResponseScore | 'skipped' }[]): ScoreCounts {
  const counts = { correctCount: 0, incorrectCount: 0, approxCount: 0, heardCount: 0 };
  for (const { score } of responses) {
    if (score !== 'skipped') counts[`${score}Count`] += 1;
  }
  return counts;
}

export function countAttempts(counts: ScoreCounts): number {
  return counts.correctCount + counts.incorrectCount + counts.approxCount;
}

/** Scored attempts plus words heard. */
export function countResponses(counts: ScoreCounts): number {
  return countAttempts(counts) + counts.heardCount;
}

/** The percentage rounded down to one decimal, or null when nothing was scored. */
export function calculateAccuracy(counts: ScoreCounts): number | null {
  const attemptedCount = countAttempts(counts);
  if (attemptedCount === 0) return null;
  return Math.floor((counts.correctCount * 1000) / attemptedCount) / 10;
}

export function formatAccuracy(counts: ScoreCounts): string {
  const accuracy = calculateAccuracy(counts);
  return accuracy === null ? '–' : `${accuracy}%`;
}

export function meetsThreshold(counts: ScoreCounts, thresholdPercent: number): boolean {
  // Compare integers: 29 / 50 * 100 evaluates below 58 in floating point.
  return counts.correctCount * 100 >= thresholdPercent * countAttempts(counts);
}
