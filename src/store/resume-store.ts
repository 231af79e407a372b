import { z } from 'zod/v3';

import type { ModuleId, StepId } from '@/domain/steps';

import { openPersistedStore, type PersistedStore } from './persisted-store';

export const RESUME_STORAGE_KEY = 'fivefinch.resume-positions.v1';

/** Student id, then `{moduleId}/{stepId}`, to the index of the next stimulus. */
export const resumePositionsSchema = z.record(
  z.string(),
  z.record(z.string(), z.number().int().nonnegative()),
);
export type ResumePositions = z.infer<typeof resumePositionsSchema>;
export type ResumeStore = PersistedStore<ResumePositions>;

export interface ResumeKey {
  studentId: string;
  moduleId: ModuleId;
  stepId: StepId;
}

export function openResumeStore(onInvalidValue: (error: unknown) => void): Promise<ResumeStore> {
  return openPersistedStore({
    storageKey: RESUME_STORAGE_KEY,
    schema: resumePositionsSchema,
    defaultState: {},
    onInvalidValue,
  });
}

export function getResumeIndex(store: ResumeStore, key: ResumeKey): number {
  return store.getState()[key.studentId]?.[`${key.moduleId}/${key.stepId}`] ?? 0;
}

export function setResumeIndex(store: ResumeStore, key: ResumeKey, index: number): Promise<void> {
  return store.updateState((positions) => ({
    ...positions,
    [key.studentId]: { ...positions[key.studentId], [`${key.moduleId}/${key.stepId}`]: index },
  }));
}

export function deleteResumePositions(store: ResumeStore, studentId: string): Promise<void> {
  return store.updateState((positions) =>
    Object.fromEntries(Object.entries(positions).filter(([id]) => id !== studentId)),
  );
}
