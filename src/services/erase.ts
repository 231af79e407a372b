import { DEFAULT_SETTINGS } from '@/domain/settings';

import { RESTORE_DIRECTORY } from './backup/backup-format';
import { DAMAGED_DATABASES_DIRECTORY } from './database/damaged-database';
import { applyPendingStoreState, stageStoreState } from './database/pending-store-state';
import { EXPORTS_DIRECTORY } from './export';
import { deleteUnreferencedPackDirectories } from './packs/pack-directories';
import { RECORDINGS_DIRECTORY } from './recordings';
import type { Services } from './services';

/** Every other table is emptied by cascade. */
const ROOT_TABLE_NAMES = ['Student', 'ModulePack', 'ErrorLogEntry'];

/**
 * Returns the app to a fresh install. Rejects when anything may remain, and can be repeated. After
 * a kill that follows the commit, the next launch deletes the remaining files.
 */
export async function eraseAllData(services: Services): Promise<void> {
  const { database, files } = services;
  // No launch deletes this directory, so it goes before the commit.
  await files.deletePath(DAMAGED_DATABASES_DIRECTORY);
  await database.runTransaction(async (connection) => {
    for (const tableName of ROOT_TABLE_NAMES) await connection.run(`DELETE FROM ${tableName}`);
    await stageStoreState(connection, { settings: DEFAULT_SETTINGS, resumePositions: {} });
  });
  for (const directory of [RECORDINGS_DIRECTORY, EXPORTS_DIRECTORY, RESTORE_DIRECTORY] as const) {
    await files.deletePath(directory);
  }
  await services.recorder.deleteTemporaryFiles();
  await deleteUnreferencedPackDirectories(services);
  await applyPendingStoreState(services);
  // secure_delete has overwritten the rows; this returns their space.
  await database.runExclusive((connection) => connection.execute('VACUUM'));
}
