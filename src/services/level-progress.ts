import {
  deriveLevelProgress,
  type AdvancementEvent,
  type LevelProgress,
} from '@/domain/advancement';
import type { SavedSession } from '@/domain/session';
import {
  getStepId,
  STEP_IDS,
  STEPS,
  type Level,
  type ModuleId,
  type Position,
  type StepId,
} from '@/domain/steps';

import { insertRows, type SqlExecutor } from './database/database';
import type { Services } from './services';
import { SESSION_COLUMNS, toSavedSession, type SessionRow } from './session-rows';

export interface HistoryKey {
  studentId: string;
  moduleId: ModuleId;
}

export interface ModuleHistory {
  /** Oldest first. */
  sessions: SavedSession[];
  events: AdvancementEvent[];
  progress: LevelProgress;
}

export async function loadModuleHistory(
  executor: SqlExecutor,
  { studentId, moduleId }: HistoryKey,
): Promise<ModuleHistory> {
  const sessionRows = await executor.getAll<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM Session WHERE studentId = ? AND moduleId = ? ORDER BY sequence`,
    [studentId, moduleId],
  );
  const changeRows = await executor.getAll<{ sequence: number; level: Level; position: Position }>(
    'SELECT sequence, level, position FROM LevelChange WHERE studentId = ? AND moduleId = ?',
    [studentId, moduleId],
  );
  const sessions = sessionRows.map(toSavedSession);
  const events = [
    ...sessions.map((session) => ({ ...session, type: 'session' as const })),
    ...changeRows.map((row) => ({
      type: 'levelChange' as const,
      stepId: getStepId(row),
      sequence: row.sequence,
    })),
  ].sort((first, second) => first.sequence - second.sequence);
  return { sessions, events, progress: deriveLevelProgress(events) };
}

/** Stores the result of `deriveLevelProgress`. Call it in each transaction that changes history. */
export async function refreshLevelStatus(
  executor: SqlExecutor,
  key: HistoryKey,
  updatedAt: number,
): Promise<void> {
  const { studentId, moduleId } = key;
  const { progress } = await loadModuleHistory(executor, key);
  await executor.run('DELETE FROM LevelStatus WHERE studentId = ? AND moduleId = ?', [
    studentId,
    moduleId,
  ]);
  const rows = STEP_IDS.map((stepId) => {
    const { level, position } = STEPS[stepId];
    return { studentId, moduleId, level, position, state: progress.states[stepId], updatedAt };
  });
  await insertRows(executor, 'LevelStatus', rows);
}

/** Sessions and level changes share one sequence, so event order never depends on the clock. */
export async function getNextSequence(executor: SqlExecutor, studentId: string): Promise<number> {
  const [row] = await executor.getAll<{ sequence: number | null }>(
    `SELECT max(sequence) AS sequence FROM (
       SELECT max(sequence) AS sequence FROM Session WHERE studentId = ?
       UNION ALL SELECT max(sequence) FROM LevelChange WHERE studentId = ?)`,
    [studentId, studentId],
  );
  return (row?.sequence ?? 0) + 1;
}

export async function insertLevelChange(
  executor: SqlExecutor,
  { studentId, moduleId }: HistoryKey,
  stepId: StepId,
  createdAt: number,
): Promise<void> {
  const { level, position } = STEPS[stepId];
  const sequence = await getNextSequence(executor, studentId);
  await insertRows(executor, 'LevelChange', [
    { studentId, sequence, moduleId, level, position, createdAt },
  ]);
}

export function changeLevel(
  { database, clock }: Services,
  key: HistoryKey,
  stepId: StepId,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await insertLevelChange(connection, key, stepId, clock.getEpochMs());
    await refreshLevelStatus(connection, key, clock.getEpochMs());
  });
}
