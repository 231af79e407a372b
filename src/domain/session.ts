import { z } from 'zod/v3';

import { countScores, SCORES, type ResponseScore, type ScoreCounts } from './accuracy';
import type { SessionEvent } from './advancement';
import { AUDIENCES } from './audience';
import type { SessionStart } from './dates';
import { MODULE_IDS, STEP_IDS, type ModuleId, type StepId } from './steps';
import { VOWEL_CONTEXTS } from './vowel-contexts';

export const SESSION_MINUTES = [5, 6, 7, 8, 9, 10] as const;
export const MAX_TRIAL_CAP = 999;
export const MAX_TAKE_MS = 30_000;
export const SUGGESTED_TRIAL_CAPS: Partial<Record<StepId, number>> = { bombard: 40, isolation: 20 };

const takeSchema = z.object({
  id: z.string(),
  /** Relative to the documents directory. */
  filePath: z.string(),
  durationMs: z.number(),
  createdAt: z.number(),
});
export type Take = z.infer<typeof takeSchema>;

/** Copies what history shows of the stimulus, so that saving needs no installed pack. */
const trialSchema = z.object({
  stimulusId: z.string(),
  text: z.string(),
  targetWord: z.string(),
  contextVowel: z.enum(VOWEL_CONTEXTS).nullable(),
  score: z.enum([...SCORES, 'heard', 'skipped']),
  responseMs: z.number(),
  take: takeSchema.nullable(),
});
export type Trial = z.infer<typeof trialSchema>;

const sessionPlanSchema = z.object({
  id: z.string(),
  /** Null for Quick practice. */
  student: z.object({ id: z.string(), name: z.string() }).nullable(),
  audience: z.enum(AUDIENCES),
  moduleId: z.enum(MODULE_IDS),
  stepId: z.enum(STEP_IDS),
  plannedMinutes: z.number().int(),
  trialCap: z.number().int().nullable(),
  startIndex: z.number().int(),
  stimulusCount: z.number().int().positive(),
  thresholdPercent: z.number().int(),
  startedAt: z.number(),
  utcOffsetMinutes: z.number(),
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

/** A session that is not saved yet: the stored form of a draft, and the input of the summary. */
export const sessionSnapshotSchema = z.object({
  plan: sessionPlanSchema,
  trials: z.array(trialSchema),
  /** The take of the trial that is waiting for its score. */
  currentTake: takeSchema.nullable(),
  activeMs: z.number(),
  updatedAt: z.number(),
  isEnded: z.boolean(),
});
export type SessionSnapshot = z.infer<typeof sessionSnapshotSchema>;

export interface SavedSession extends ScoreCounts, SessionStart {
  id: string;
  studentId: string;
  sequence: number;
  moduleId: ModuleId;
  stepId: StepId;
  activeMs: number;
  thresholdPercent: number;
  isSelfScored: boolean;
}

export function createSnapshot(plan: SessionPlan): SessionSnapshot {
  return {
    plan,
    trials: [],
    currentTake: null,
    activeMs: 0,
    updatedAt: plan.startedAt,
    isEnded: false,
  };
}

/** The index of the stimulus for trial number `trialIndex`, wrapping after the last stimulus. */
export function getStimulusIndex(plan: SessionPlan, trialIndex: number): number {
  return (plan.startIndex + trialIndex) % plan.stimulusCount;
}

export function isAnswered(trial: Trial): trial is Trial & { score: ResponseScore } {
  return trial.score !== 'skipped';
}

export function listTakes({ trials, currentTake }: SessionSnapshot): Take[] {
  return [...trials.map((trial) => trial.take), currentTake].filter((take) => take !== null);
}

export function toSessionEvent({ plan, trials }: SessionSnapshot): SessionEvent {
  const { stepId, thresholdPercent } = plan;
  return { type: 'session', stepId, thresholdPercent, ...countScores(trials) };
}
