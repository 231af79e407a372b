import { format } from 'date-fns/format';

import { runCleanupTasks } from '../database/cleanup';
import { withTransaction } from '../database/database';
import { serializeStoreState } from '../database/pending-store-state';
import { logError } from '../error-log';
import { EXPORTS_DIRECTORY } from '../export';
import type { FilePath, SqlConnection } from '../platform';
import type { Services } from '../services';
import {
  BACKUP_APPLICATION_ID,
  BACKUP_COLUMNS,
  BACKUP_FORMAT_VERSION,
  withAttachedBackup,
} from './backup-format';

export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Copies live rows into a new file, which therefore holds no remains of deleted ones. */
async function writeBackupTables(services: Services, connection: SqlConnection): Promise<void> {
  for (const [tableName, columns] of Object.entries(BACKUP_COLUMNS)) {
    await connection.execute(
      `CREATE TABLE backup.${tableName} AS SELECT ${columns} FROM main.${tableName}`,
    );
  }
  const storeState = serializeStoreState({
    settings: services.settingsStore.getState(),
    resumePositions: services.resumeStore.getState(),
  });
  await connection.execute(
    `CREATE TABLE backup.Metadata (createdAt INT, settingsJson TEXT, resumePositionsJson TEXT);
     PRAGMA backup.application_id = ${BACKUP_APPLICATION_ID};
     PRAGMA backup.user_version = ${BACKUP_FORMAT_VERSION}`,
  );
  await connection.run('INSERT INTO backup.Metadata VALUES (?, ?, ?)', [
    services.clock.getEpochMs(),
    ...storeState,
  ]);
}

/** Writes the backup and returns its path. The next launch deletes the file. */
export async function createBackup(services: Services): Promise<FilePath> {
  const date = format(services.clock.getEpochMs(), 'yyyy-MM-dd');
  const path: FilePath = `${EXPORTS_DIRECTORY}/fivefinch-backup-${date}.db`;
  const deleteBackupFile = () => services.files.deletePath(path);
  try {
    // Creates the directory, and replaces an earlier backup of the same day.
    await services.files.writeFile(path, new Uint8Array());
    await withAttachedBackup(services, path, (connection) =>
      withTransaction(connection, () => writeBackupTables(services, connection)),
    );
    return path;
  } catch (error) {
    await runCleanupTasks(services, [deleteBackupFile]);
    await logError(services, 'storage', error);
    throw error;
  }
}
