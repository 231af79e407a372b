import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../platform';

export type SqlExecutor = Pick<SqlConnection, 'run' | 'getAll'>;

/** The app's one connection. Calls run in order, so no statement joins another's transaction. */
export interface Database extends SqlExecutor {
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** For statements that a transaction forbids, such as `ATTACH` and `VACUUM`. */
  runExclusive<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** With `endStatement` ROLLBACK, `task` is a dry run. */
export async function withTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
  endStatement: 'COMMIT' | 'ROLLBACK' = 'COMMIT',
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await task(connection);
    await connection.execute(endStatement);
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const runExclusive: Database['runExclusive'] = (task) =>
    mutex.runExclusive(() => task(connection));
  return {
    runExclusive,
    runTransaction: (task) => runExclusive(() => withTransaction(connection, task)),
    run: (sql, parameters) => runExclusive(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => runExclusive(() => connection.getAll(sql, parameters)),
  };
}

/** Inserts all `rows` in one statement. The keys of the first row name the columns. */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: object[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  // Arrays that are converted to JSONB once per row insert three times as fast as JSON objects.
  const valueLists = rows.map((row) =>
    columnNames.map((name) => (row as Record<string, unknown>)[name]),
  );
  await executor.run(
    `WITH NewRow AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${tableName} (${columnNames.map((name) => `"${name}"`).join(', ')})
     SELECT ${columnNames.map((_, index) => `value ->> '$[${index}]'`).join(', ')} FROM NewRow`,
    [JSON.stringify(valueLists)],
  );
}

/** The two header fields that identify the format of the file attached as `schemaName`. */
export async function readFileHeader(
  executor: SqlExecutor,
  schemaName: string,
): Promise<{ applicationId: number; userVersion: number }> {
  return {
    applicationId: await getScalar(executor, `PRAGMA ${schemaName}.application_id`),
    userVersion: await getScalar(executor, `PRAGMA ${schemaName}.user_version`),
  };
}

/** The first column of the first row. Rejects when `sql` returns no row. */
export async function getScalar<Value>(executor: SqlExecutor, sql: string): Promise<Value> {
  const [row] = await executor.getAll<Record<string, Value>>(sql);
  const [value] = Object.values(row ?? {});
  if (value === undefined) throw new Error(`Expected one row, received none: ${sql}`);
  return value;
}
