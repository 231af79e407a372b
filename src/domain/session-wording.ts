import { countAttempts, countResponses, formatAccuracy, type ScoreCounts } from './accuracy';
import { AUDIENCE_PROFILES, type Audience } from './audience';
import { STEPS, type Level, type StepId } from './steps';
import { getShortName } from './student';
import { formatCount, formatTries } from './text';

export interface Learner {
  /** Null for Quick practice. */
  name: string | null;
  audience: Audience;
}

const LEVEL_WORDING: Record<Level, { verb: string; noun: string }> = {
  bombard: { verb: 'heard', noun: 'word' },
  discrim: { verb: 'judged', noun: 'word' },
  isolation: { verb: 'made', noun: 'sound' },
  word: { verb: 'said', noun: 'word' },
  phrase: { verb: 'said', noun: 'phrase' },
  sentence: { verb: 'said', noun: 'sentence' },
};

export function getItemNoun(stepId: StepId): string {
  return LEVEL_WORDING[STEPS[stepId].level].noun;
}

/** How a sentence refers to the learner: by name, as "you", or (null) not at all. */
export function getLearnerReference({ name, audience }: Learner): string | null {
  const { wording } = AUDIENCE_PROFILES[audience];
  if (wording === 'secondPerson') return 'you';
  return wording === 'facilitator' && name !== null ? getShortName(name) : null;
}

export function formatSessionHeadline(
  learner: Learner,
  stepId: StepId,
  counts: ScoreCounts,
): string {
  const responseCount = countResponses(counts);
  if (responseCount === 0) return 'Session ended';
  const { verb, noun } = LEVEL_WORDING[STEPS[stepId].level];
  const items = formatCount(responseCount, noun);
  const reference = getLearnerReference(learner);
  if (reference === null) return `${items} ${verb === 'heard' ? verb : 'practiced'}`;
  const isSecondPerson = AUDIENCE_PROFILES[learner.audience].wording === 'secondPerson';
  return `${isSecondPerson ? 'You' : reference} ${verb} ${items}`;
}

export function formatResponseCount(stepId: StepId, responseCount: number): string {
  return stepId === 'bombard' ? formatCount(responseCount, 'word') : formatTries(responseCount);
}

/** "43/50", or "40 heard" for Bombardment. */
export function formatScoreFraction(counts: ScoreCounts): string {
  const attemptedCount = countAttempts(counts);
  return attemptedCount === 0
    ? `${counts.heardCount} heard`
    : `${counts.correctCount}/${attemptedCount}`;
}

/** "86% (43 of 50)", or "40 words heard" for Bombardment. */
export function formatSessionResult(counts: ScoreCounts): string {
  const attemptedCount = countAttempts(counts);
  if (attemptedCount === 0) return `${formatCount(counts.heardCount, 'word')} heard`;
  return `${formatAccuracy(counts)} (${counts.correctCount} of ${attemptedCount})`;
}

export function formatActiveStep(activeStepId: StepId | null): string {
  return activeStepId === null ? 'Program complete' : STEPS[activeStepId].label;
}
