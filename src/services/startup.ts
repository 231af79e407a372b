import { openResumeStore } from '@/store/resume-store';
import { openSettingsStore } from '@/store/settings-store';

import { RESTORE_DIRECTORY } from './backup/backup-format';
import { runCleanupTasks, type CleanupTask } from './database/cleanup';
import { createDatabase } from './database/database';
import { openDatabase } from './database/open-database';
import { applyPendingStoreState } from './database/pending-store-state';
import { getErrorMessage, logError } from './error-log';
import { EXPORTS_DIRECTORY } from './export';
import {
  deleteUnreferencedPackDirectories,
  DOWNLOADS_DIRECTORY,
  uninstallPacksWithoutFiles,
} from './packs/pack-directories';
import type { Platform } from './platform';
import { deleteOrphanRecordings } from './recordings';
import type { Services } from './services';

export { setDamagedDatabaseAside } from './database/damaged-database';
export { closeIfCorrupt, DatabaseOpenError } from './database/open-database';

/** A kill during a student's deletion can leave resume positions in AsyncStorage. */
async function deleteOrphanResumePositions({ database, resumeStore }: Services): Promise<void> {
  const rows = await database.getAll<{ id: string }>('SELECT id FROM Student');
  const studentIds = new Set(rows.map((row) => row.id));
  const entries = Object.entries(resumeStore.getState());
  const keptEntries = entries.filter(([studentId]) => studentIds.has(studentId));
  if (keptEntries.length === entries.length) return;
  await resumeStore.updateState(() => Object.fromEntries(keptEntries));
}

/** Files are deleted first, because on a full disk the later writes need the space. */
const LAUNCH_TASKS: CleanupTask[] = [
  ({ files }) => files.deletePath(DOWNLOADS_DIRECTORY),
  ({ files }) => files.deletePath(EXPORTS_DIRECTORY),
  ({ files }) => files.deletePath(RESTORE_DIRECTORY),
  ({ recorder }) => recorder.deleteTemporaryFiles(),
  deleteUnreferencedPackDirectories,
  deleteOrphanRecordings,
  uninstallPacksWithoutFiles,
  applyPendingStoreState,
  deleteOrphanResumePositions,
];

/** Rejects with `DatabaseOpenError`, leaving the database closed so that a retry can open it. */
export function openServices(platform: Platform): Promise<Services> {
  return openDatabase(platform.sqlEngine, async (connection) => {
    const database = createDatabase(connection);
    const logInvalidValue = (storeName: string) => (error: unknown) => {
      const message = `Invalid stored value for ${storeName}: ${getErrorMessage(error)}`;
      void logError({ database, clock: platform.clock }, 'storage', message);
    };
    const services: Services = {
      ...platform,
      database,
      settingsStore: await openSettingsStore(logInvalidValue('settings')),
      resumeStore: await openResumeStore(logInvalidValue('resume positions')),
    };
    await runCleanupTasks(services, LAUNCH_TASKS);
    return services;
  });
}
