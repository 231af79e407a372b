import { mapKeys } from './records';

export const MODULE_IDS = ['R', 'S', 'L'] as const;
export type ModuleId = (typeof MODULE_IDS)[number];

export const AGE_GROUPS = ['child', 'adult'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const LEVELS = ['bombard', 'discrim', 'isolation', 'word', 'phrase', 'sentence'] as const;
export type Level = (typeof LEVELS)[number];

export const POSITIONS = ['initial', 'medial', 'final', 'none'] as const;
export type Position = (typeof POSITIONS)[number];

/** The eight level and position pairs of the hierarchy, in advancement order. */
export const STEP_IDS = [
  'bombard',
  'discrim',
  'isolation',
  'wordInitial',
  'wordMedial',
  'wordFinal',
  'phrase',
  'sentence',
] as const;
export type StepId = (typeof STEP_IDS)[number];

export const STEPS: Record<StepId, { level: Level; position: Position; label: string }> = {
  bombard: { level: 'bombard', position: 'none', label: 'Bombardment' },
  discrim: { level: 'discrim', position: 'none', label: 'Discrimination' },
  isolation: { level: 'isolation', position: 'none', label: 'Isolation' },
  wordInitial: { level: 'word', position: 'initial', label: 'Word Initial' },
  wordMedial: { level: 'word', position: 'medial', label: 'Word Medial' },
  wordFinal: { level: 'word', position: 'final', label: 'Word Final' },
  phrase: { level: 'phrase', position: 'none', label: 'Phrase' },
  sentence: { level: 'sentence', position: 'none', label: 'Sentence' },
};

const WORD_STEP_IDS = { initial: 'wordInitial', medial: 'wordMedial', final: 'wordFinal' } as const;

/** Only the word level is split by `position`; every other level ignores it. */
export function getStepId({ level, position }: { level: Level; position: Position }): StepId {
  if (level !== 'word') return level;
  if (position === 'none') throw new Error('Level "word" requires a position, received "none"');
  return WORD_STEP_IDS[position];
}

export function getNextStepId(stepId: StepId): StepId | null {
  return STEP_IDS[STEP_IDS.indexOf(stepId) + 1] ?? null;
}

export function getPreviousStepId(stepId: StepId): StepId | null {
  return STEP_IDS[STEP_IDS.indexOf(stepId) - 1] ?? null;
}

export function isStepAfter(stepId: StepId, otherStepId: StepId): boolean {
  return STEP_IDS.indexOf(stepId) > STEP_IDS.indexOf(otherStepId);
}

/** Builds a record with one entry per step. */
export function mapSteps<Value>(getValue: (stepId: StepId) => Value): Record<StepId, Value> {
  return mapKeys(STEP_IDS, getValue);
}
