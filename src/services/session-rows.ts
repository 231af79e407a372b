import type { SavedSession } from '@/domain/session';
import { getStepId, type Level, type Position } from '@/domain/steps';

export const SESSION_COLUMNS = `Session.id, studentId, sequence, moduleId, level, position, startedAt,
  utcOffsetMinutes, activeMs, correctCount, incorrectCount, approxCount, heardCount,
  thresholdPercent, isSelfScored`;

export interface SessionRow extends Omit<SavedSession, 'stepId' | 'isSelfScored'> {
  level: Level;
  position: Position;
  isSelfScored: number;
}

export function toSavedSession<Row extends SessionRow>(row: Row) {
  const { level, position, isSelfScored, ...fields } = row;
  return { ...fields, stepId: getStepId({ level, position }), isSelfScored: isSelfScored === 1 };
}
