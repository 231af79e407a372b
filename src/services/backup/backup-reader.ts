import { VOWEL_CONTEXTS } from '@/domain/vowel-contexts';

import { getScalar, readFileHeader, type SqlExecutor } from '../database/database';
import {
  parseStoreState,
  type StoreState,
  type StoreStateRow,
} from '../database/pending-store-state';
import {
  isCorruptionError,
  isNotADatabaseError,
  isSchemaMismatchError,
} from '../database/sqlite-errors';
import { getErrorMessage } from '../error-log';
import { BackupError } from './backup-error';
import { BACKUP_APPLICATION_ID, BACKUP_COLUMNS, BACKUP_FORMAT_VERSION } from './backup-format';

const MAX_EPOCH_MS = Date.UTC(9999, 0);
const isInvalidTime = (column: string) => `${column} NOT BETWEEN 0 AND ${MAX_EPOCH_MS}`;
/** An id with a NUL or invalid UTF-8 changes when JavaScript reads it, and then matches no row. */
const IS_INVALID_ID = `id GLOB '*[^ -~]*' OR length(id) <> octet_length(id)`;

/** Conditions for values that the app's schema accepts but its code cannot use. */
const INVALID_ROW_CONDITIONS = {
  Metadata: `typeof(createdAt) <> 'integer' OR ${isInvalidTime('createdAt')}`,
  Student: `${IS_INVALID_ID} OR ${isInvalidTime('createdAt')}`,
  LevelChange: isInvalidTime('createdAt'),
  Session: `${IS_INVALID_ID} OR ${isInvalidTime('startedAt')} OR ${isInvalidTime('endedAt')}
    OR utcOffsetMinutes NOT BETWEEN -1440 AND 1440`,
  TrialResponse: `contextVowel NOT IN ('${VOWEL_CONTEXTS.join("', '")}')`,
};

/** Converts an error that SQLite raised for the file's content. Returns any other unchanged. */
export function toBackupError(error: unknown): unknown {
  if (error instanceof BackupError) return error;
  const message = getErrorMessage(error);
  if (isNotADatabaseError(error)) return new BackupError('notABackup', message, { cause: error });
  // ATTACH reports this when the page that holds the schema is unreadable.
  const isUnattachable = message.includes('unable to open database:');
  if (isUnattachable || isCorruptionError(error) || isSchemaMismatchError(error)) {
    return new BackupError('damaged', message, { cause: error });
  }
  return error;
}

export async function assertSupportedFormat(executor: SqlExecutor): Promise<void> {
  const { applicationId, userVersion } = await readFileHeader(executor, 'backup');
  if (applicationId !== BACKUP_APPLICATION_ID) {
    const message = `application_id is ${applicationId}, expected ${BACKUP_APPLICATION_ID}`;
    throw new BackupError('notABackup', message);
  }
  if (userVersion < 1 || userVersion > BACKUP_FORMAT_VERSION) {
    const message = `Backup format is ${userVersion}, expected 1 to ${BACKUP_FORMAT_VERSION}`;
    throw new BackupError(userVersion < 1 ? 'damaged' : 'newerVersion', message);
  }
}

/** Checks the structure of the attached file and its values, except for the schema's constraints. */
export async function assertBackupIntact(executor: SqlExecutor, sizeBytes: number): Promise<void> {
  // SQLite reads the missing part of a truncated last page as zeros.
  const pageCount = await getScalar<number>(executor, 'PRAGMA backup.page_count');
  const expectedBytes = pageCount * (await getScalar<number>(executor, 'PRAGMA backup.page_size'));
  if (sizeBytes < expectedBytes) {
    throw new BackupError('damaged', `Backup has ${sizeBytes} bytes, expected ${expectedBytes}`);
  }

  // A view or a virtual table could return rows without end.
  const tables = await executor.getAll<{ name: string; type: string }>('PRAGMA backup.table_list');
  const missingTableName = ['Metadata', ...Object.keys(BACKUP_COLUMNS)].find(
    (tableName) => !tables.some(({ name, type }) => name === tableName && type === 'table'),
  );
  if (missingTableName) throw new BackupError('damaged', `Table ${missingTableName} is missing`);

  const result = await getScalar<string>(executor, 'PRAGMA backup.integrity_check(1)');
  if (result !== 'ok') throw new BackupError('damaged', `integrity_check failed: ${result}`);

  for (const [tableName, condition] of Object.entries(INVALID_ROW_CONDITIONS)) {
    // Rows are numbered from 1 without a gap, which the batches of a restore rely on.
    const rows = await executor.getAll(
      `SELECT 1 FROM backup.${tableName}
       WHERE rowid NOT BETWEEN 1 AND (SELECT count(*) FROM backup.${tableName}) OR ${condition}
       LIMIT 1`,
    );
    if (rows.length > 0) throw new BackupError('damaged', `Table ${tableName} has an invalid row`);
  }
}

export async function readBackupMetadata(
  executor: SqlExecutor,
): Promise<{ createdAt: number; storeState: StoreState }> {
  const [row] = await executor.getAll<StoreStateRow & { createdAt: number }>(
    'SELECT createdAt, settingsJson, resumePositionsJson FROM backup.Metadata LIMIT 1',
  );
  if (!row) throw new BackupError('damaged', 'Table Metadata is empty');
  try {
    return { createdAt: row.createdAt, storeState: parseStoreState(row) };
  } catch (error) {
    throw new BackupError('damaged', `Invalid Metadata row: ${getErrorMessage(error)}`);
  }
}
