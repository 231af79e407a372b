import { getErrorMessage } from '../error-log';
import type { SqlConnection, SqlEngine } from '../platform';
import { getScalar, readFileHeader, withTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { isCorruptionError, isSchemaMismatchError } from './sqlite-errors';

/** "FFDB" in ASCII. */
export const DATABASE_APPLICATION_ID = 0x46464442;

/** Each fails on a damaged table. Reading all of the history would slow launch as it grows. */
const LAUNCH_CHECKS = [
  ...['ModulePack', 'Student', 'LevelStatus', 'Draft'].map((name) => `PRAGMA quick_check(${name})`),
  `SELECT 'ok', (SELECT id FROM Session LIMIT 1)`,
];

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

/** Returns null when `sql` yields "ok", and otherwise SQLite's description of the damage. */
async function findDamage(connection: SqlConnection, sql: string): Promise<string | null> {
  const result = await getScalar<string>(connection, sql).catch((error: unknown) => {
    if (isSchemaMismatchError(error) || isCorruptionError(error)) return getErrorMessage(error);
    throw error;
  });
  return result === 'ok' ? null : result;
}

/**
 * Closes the database and returns true when it is the corrupt file behind `error`. The whole file is
 * checked first, because a damaged backup raises the same error.
 */
export async function closeIfCorrupt(database: Database, error: unknown): Promise<boolean> {
  const cause = error instanceof Error ? error.cause : undefined;
  if (!isCorruptionError(error) && !isCorruptionError(cause)) return false;
  return database.runExclusive(async (connection) => {
    const isCorrupt = (await findDamage(connection, 'PRAGMA main.quick_check(1)')) !== null;
    if (isCorrupt) await connection.close();
    return isCorrupt;
  });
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
    for (const sql of LAUNCH_CHECKS) {
      const damage = await findDamage(connection, sql);
      if (damage !== null) throw new DatabaseOpenError('corrupt', `${sql} failed: ${damage}`);
    }
    return await task(connection);
  } catch (error) {
    // A failure to close must not replace the error that names the cause.
    await connection?.close().catch(() => undefined);
    throw toDatabaseOpenError(error);
  }
}
