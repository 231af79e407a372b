import { getErrorMessage } from '../error-log';
import type { SqlConnection, SqlEngine } from '../platform';
import { getScalar, readFileHeader, withTransaction } from './database';
import { MIGRATIONS } from './migrations';
import { isCorruptionError, isSchemaMismatchError } from './sqlite-errors';

/** "FFDB" in ASCII. */
export const DATABASE_APPLICATION_ID = 0x46464442;

/** No screen loads without these. Checking TrialResponse would slow launch as history grows. */
const CHECKED_TABLE_NAMES = ['ModulePack', 'Student', 'LevelStatus', 'Session', 'Draft'];

export type DatabaseOpenFailure = 'corrupt' | 'newerVersion' | 'unavailable';

export class DatabaseOpenError extends Error {
  override readonly name = 'DatabaseOpenError';

  constructor(
    readonly reason: DatabaseOpenFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function toDatabaseOpenError(error: unknown): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) return error;
  const reason = isCorruptionError(error) ? 'corrupt' : 'unavailable';
  return new DatabaseOpenError(reason, getErrorMessage(error), { cause: error });
}

/** Applies the entries of `migrations` that the database lacks, each in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const { applicationId, userVersion } = await readFileHeader(connection, 'main');
  const isNew = applicationId === 0 && userVersion === 0;
  if (!isNew && (applicationId !== DATABASE_APPLICATION_ID || userVersion < 1)) {
    throw new DatabaseOpenError(
      'corrupt',
      `Unexpected database header: application_id ${applicationId}, user_version ${userVersion}`,
    );
  }
  if (userVersion > migrations.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `Database user_version ${userVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < userVersion) continue;
    await withTransaction(connection, async () => {
      await connection.execute(migration);
      await connection.execute(
        `PRAGMA application_id = ${DATABASE_APPLICATION_ID}; PRAGMA user_version = ${index + 1}`,
      );
    });
  }
}

async function assertTableIntact(connection: SqlConnection, tableName: string): Promise<void> {
  const result = await getScalar<string>(connection, `PRAGMA quick_check(${tableName})`).catch(
    (error: unknown) => {
      if (isSchemaMismatchError(error)) return getErrorMessage(error);
      throw error;
    },
  );
  if (result !== 'ok') {
    throw new DatabaseOpenError('corrupt', `quick_check of table ${tableName} failed: ${result}`);
  }
}

/** Opens, configures and migrates the database, then calls `task`. Closes it on any failure. */
export async function openDatabase<Result>(
  sqlEngine: SqlEngine,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  let connection: SqlConnection | undefined;
  try {
    connection = await sqlEngine.openDatabase();
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection, MIGRATIONS);
    for (const tableName of CHECKED_TABLE_NAMES) await assertTableIntact(connection, tableName);
    return await task(connection);
  } catch (error) {
    // A failure to close must not replace the error that names the cause.
    await connection?.close().catch(() => undefined);
    throw toDatabaseOpenError(error);
  }
}
