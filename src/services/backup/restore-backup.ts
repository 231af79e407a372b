import { MODULE_IDS } from '@/domain/steps';

import { runCleanupTasks } from '../database/cleanup';
import { getScalar, withTransaction, type SqlExecutor } from '../database/database';
import { applyPendingStoreState, stageStoreState } from '../database/pending-store-state';
import { isCorruptionError } from '../database/sqlite-errors';
import { logError } from '../error-log';
import { refreshLevelStatus } from '../level-progress';
import type { PickedFile, SqlConnection } from '../platform';
import { deleteOrphanRecordings } from '../recordings';
import type { Services } from '../services';
import { BackupError } from './backup-error';
import {
  BACKUP_COLUMNS,
  MAX_BACKUP_BYTES,
  RESTORE_DIRECTORY,
  withAttachedBackup,
} from './backup-format';
import {
  assertBackupIntact,
  assertSupportedFormat,
  readBackupMetadata,
  toBackupError,
} from './backup-reader';

export interface BackupPreview {
  createdAt: number;
  incoming: { studentCount: number; sessionCount: number };
  replaced: { studentCount: number; sessionCount: number; recordingCount: number };
}

const INSPECTED_FILE_PATH = `${RESTORE_DIRECTORY}/backup.db` as const;
/** expo-sqlite keeps the journal of a statement in memory, about 130 bytes per inserted response. */
export const BATCH_ROW_COUNT = 20_000;

function countRows(executor: SqlExecutor, tableName: string): Promise<number> {
  return getScalar(executor, `SELECT count(*) FROM ${tableName}`);
}

/** Calls `task` with the inspected file attached. Errors in its content become `BackupError`. */
async function withInspectedFile<Result>(
  services: Services,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  try {
    return await withAttachedBackup(services, INSPECTED_FILE_PATH, async (connection) => {
      await assertSupportedFormat(connection);
      return task(connection);
    });
  } catch (error) {
    throw toBackupError(error);
  }
}

/** Call inside a transaction. The schema's constraints validate each row. */
async function replaceRecords(executor: SqlExecutor): Promise<void> {
  // Cascades to the history, levels, recording rows and drafts.
  await executor.run('DELETE FROM main.Student').catch((error: unknown) => {
    // Reworded, so that it is not taken for damage to the backup.
    if (isCorruptionError(error)) throw new Error('The main database is corrupt', { cause: error });
    throw error;
  });
  for (const [tableName, columns] of Object.entries(BACKUP_COLUMNS)) {
    const rowCount = await countRows(executor, `backup.${tableName}`);
    for (let offset = 0; offset < rowCount; offset += BATCH_ROW_COUNT) {
      await executor.run(
        `INSERT INTO main.${tableName} (${columns})
         SELECT ${columns} FROM backup.${tableName} WHERE rowid BETWEEN ? AND ?`,
        [offset + 1, offset + BATCH_ROW_COUNT],
      );
    }
  }
}

async function refreshAllLevelStatus(executor: SqlExecutor, updatedAt: number): Promise<void> {
  for (const { id } of await executor.getAll<{ id: string }>('SELECT id FROM main.Student')) {
    for (const moduleId of MODULE_IDS) {
      await refreshLevelStatus(executor, { studentId: id, moduleId }, updatedAt);
    }
  }
}

async function createPreview(connection: SqlConnection, sizeBytes: number): Promise<BackupPreview> {
  await assertBackupIntact(connection, sizeBytes);
  const { createdAt } = await readBackupMetadata(connection);
  await withTransaction(connection, replaceRecords, 'ROLLBACK');
  return {
    createdAt,
    incoming: {
      studentCount: await countRows(connection, 'backup.Student'),
      sessionCount: await countRows(connection, 'backup.Session'),
    },
    replaced: {
      studentCount: await countRows(connection, 'main.Student'),
      sessionCount: await countRows(connection, 'main.Session'),
      recordingCount: await countRows(connection, 'main.Recording'),
    },
  };
}

/** Deletes the copy of the inspected file. Never rejects. */
export function cancelRestore(services: Services): Promise<void> {
  return runCleanupTasks(services, [({ files }) => files.deletePath(RESTORE_DIRECTORY)]);
}

/**
 * Validates all of `picked` and keeps a copy for `restoreBackup`. Changes no data. Rejects with
 * `BackupError` when the file is the cause.
 */
export async function inspectBackup(
  services: Services,
  picked: PickedFile,
): Promise<BackupPreview> {
  const { sizeBytes } = picked;
  try {
    if (sizeBytes > MAX_BACKUP_BYTES) {
      const message = `File has ${sizeBytes} bytes, expected at most ${MAX_BACKUP_BYTES}`;
      throw new BackupError('tooLarge', message);
    }
    await services.files.deletePath(RESTORE_DIRECTORY);
    await picked.copyTo(INSPECTED_FILE_PATH);
    return await withInspectedFile(services, (connection) => createPreview(connection, sizeBytes));
  } catch (error) {
    await cancelRestore(services);
    await logError(services, 'storage', error);
    throw error;
  }
}

/**
 * Replaces the students, their history, the settings and the resume positions with those of the
 * inspected file. On a rejection nothing has changed, and the call can be repeated.
 */
export async function restoreBackup(services: Services): Promise<void> {
  let isCommitted = false;
  try {
    await withInspectedFile(services, async (connection) => {
      const { storeState } = await readBackupMetadata(connection);
      await withTransaction(connection, async () => {
        await replaceRecords(connection);
        await refreshAllLevelStatus(connection, services.clock.getEpochMs());
        await stageStoreState(connection, storeState);
      });
      isCommitted = true;
    });
  } catch (error) {
    await logError(services, 'storage', error);
    // A failure to detach the file must not read as a failed restore.
    if (!isCommitted) throw error;
  }
  await runCleanupTasks(services, [cancelRestore, deleteOrphanRecordings, applyPendingStoreState]);
}
