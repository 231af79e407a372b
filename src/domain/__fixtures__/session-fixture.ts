import type { ScoreCounts } from '../accuracy';
import type { AdvancementEvent, SessionEvent } from '../advancement';
import type { Stimulus } from '../pack';
import type { SavedSession, SessionPlan } from '../session';
import type { StepId } from '../steps';

export function createCounts(correctCount: number, attemptedCount: number): ScoreCounts {
  const incorrectCount = attemptedCount - correctCount;
  return { correctCount, incorrectCount, approxCount: 0, heardCount: 0 };
}

export function createScoredEvent(
  correctCount: number,
  attemptedCount: number,
  stepId: StepId = 'wordInitial',
  thresholdPercent = 80,
): SessionEvent {
  const counts = createCounts(correctCount, attemptedCount);
  return { type: 'session', stepId, thresholdPercent, ...counts };
}

export function createBombardmentEvent(heardCount: number): SessionEvent {
  return { ...createScoredEvent(0, 0, 'bombard'), heardCount };
}

export function createMasteryEvents(stepId: StepId): SessionEvent[] {
  return [createScoredEvent(18, 20, stepId), createScoredEvent(18, 20, stepId)];
}

export function createLevelChange(stepId: StepId): AdvancementEvent {
  return { type: 'levelChange', stepId };
}

/** By default 17 of 20 at Word Initial, for five minutes from 15:00 UTC on March 10, 2026. */
export function createSavedSession(overrides: Partial<SavedSession> = {}): SavedSession {
  return {
    id: 'session-1',
    studentId: 'student-1',
    sequence: 1,
    moduleId: 'R',
    stepId: 'wordInitial',
    startedAt: Date.UTC(2026, 2, 10, 15),
    utcOffsetMinutes: 0,
    activeMs: 300_000,
    thresholdPercent: 80,
    isSelfScored: false,
    ...createCounts(17, 20),
    ...overrides,
  };
}

export function createPlan(overrides: Partial<SessionPlan> = {}): SessionPlan {
  return {
    id: 'session-1',
    student: { id: 'student-1', name: 'Ava T.' },
    audience: 'child',
    moduleId: 'R',
    stepId: 'wordInitial',
    plannedMinutes: 5,
    trialCap: null,
    startIndex: 0,
    stimulusCount: 120,
    thresholdPercent: 80,
    startedAt: Date.UTC(2026, 2, 10, 15),
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

export const PHRASE_STIMULUS: Stimulus = {
  id: 'R-phrase-0',
  moduleId: 'R',
  level: 'phrase',
  position: 'medial',
  syllables: 2,
  text: 'a big carrot cake',
  imagePath: 'images/carrot.webp',
  audioPath: 'audio/phrase/carrot.mp3',
  contextVowel: 'air',
  isErrorVariant: false,
  order: 0,
  targetStartIndex: 8,
  targetEndIndex: 10,
  ageGroup: null,
  pairId: null,
};
