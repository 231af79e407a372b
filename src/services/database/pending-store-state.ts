import { settingsSchema, type Settings } from '@/domain/settings';
import { resumePositionsSchema, type ResumePositions } from '@/store/resume-store';

import type { Services } from '../services';
import type { SqlExecutor } from './database';

/** The contents of the two AsyncStorage stores. */
export interface StoreState {
  settings: Settings;
  resumePositions: ResumePositions;
}

export interface StoreStateRow {
  settingsJson: string;
  resumePositionsJson: string;
}

export function serializeStoreState(state: StoreState): [string, string] {
  return [JSON.stringify(state.settings), JSON.stringify(state.resumePositions)];
}

export function parseStoreState(row: StoreStateRow): StoreState {
  return {
    settings: settingsSchema.parse(JSON.parse(row.settingsJson)),
    resumePositions: resumePositionsSchema.parse(JSON.parse(row.resumePositionsJson)),
  };
}

/** Call inside a transaction, and call `applyPendingStoreState` after it commits. */
export function stageStoreState(executor: SqlExecutor, state: StoreState): Promise<void> {
  return executor.run(
    'REPLACE INTO PendingStoreState (id, settingsJson, resumePositionsJson) VALUES (1, ?, ?)',
    serializeStoreState(state),
  );
}

/** Writes the staged state, if any, to the stores. After a kill, the next launch repeats it. */
export async function applyPendingStoreState(services: Services): Promise<void> {
  const [row] = await services.database.getAll<StoreStateRow>('SELECT * FROM PendingStoreState');
  if (!row) return;
  const { settings, resumePositions } = parseStoreState(row);
  // Started together, so that both stores change in memory even when a write fails.
  await Promise.all([
    services.settingsStore.updateState(() => settings),
    services.resumeStore.updateState(() => resumePositions),
  ]);
  await services.database.run('DELETE FROM PendingStoreState');
}
