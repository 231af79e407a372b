import { readFileSync } from 'node:fs';

import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { FilePath, SqlConnection, SqlEngine, SqlValue } from '@/services/platform';

import type { FakeFileStore } from './fake-file-store';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

async function createSqlJsDatabase(bytes: Uint8Array | null): Promise<Database> {
  sqlJsPromise ??= initSqlJs({
    wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
  });
  const sqlJs = await sqlJsPromise;
  // sql.js writes into the array that it receives.
  return new sqlJs.Database(bytes && new Uint8Array(bytes));
}

/** Returns the committed content, or null for a corrupt file, which sql.js cannot export. */
function closeAndExport(database: Database): Uint8Array | null {
  // sql.js cannot export inside a transaction. SAVEPOINT opens one when none is open.
  database.run('SAVEPOINT closing; ROLLBACK');
  try {
    return database.export();
  } catch {
    return null;
  } finally {
    database.close();
  }
}

/** Real SQLite through sql.js. Foreign keys are off on each new connection, as on a phone. */
export class FakeSqlEngine implements SqlEngine {
  /** Runs before each statement. Throw from it to simulate a full disk or a kill. */
  onStatement: (sql: string) => void = () => undefined;
  /** The content of the closed database file, or null when it is missing. */
  databaseBytes: Uint8Array | null = null;
  private database: Database | null = null;

  constructor(private readonly files: FakeFileStore) {}

  /** A connection that is still open is dropped as by a kill: its transaction rolls back. */
  async openDatabase(): Promise<SqlConnection> {
    this.closeDatabase();
    const database = await createSqlJsDatabase(this.databaseBytes);
    this.database = database;

    const beginStatement = (sql: string) => {
      if (this.database !== database) throw new Error('Access to closed resource');
      this.onStatement(sql);
    };
    const getAll = async <Row>(sql: string, parameters: SqlValue[] = []) => {
      beginStatement(sql);
      // Like expo-sqlite, this ignores every statement of `sql` after the first.
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    };
    return {
      getAll,
      run: async (sql, parameters) => {
        await getAll(sql, parameters);
      },
      execute: async (sql) => {
        beginStatement(sql);
        database.run(sql);
      },
      close: async () => {
        if (this.database === database) this.closeDatabase();
      },
    };
  }

  /** Closes the open connection, if any, and stores the committed content in `databaseBytes`. */
  closeDatabase(): void {
    if (!this.database) return;
    this.databaseBytes = closeAndExport(this.database) ?? this.databaseBytes;
    this.database = null;
  }

  async moveDatabase(destination: FilePath): Promise<void> {
    if (this.database) throw new Error('Cannot move the database while it is open');
    if (!this.databaseBytes) throw new Error('The database file does not exist');
    await this.files.writeFile(destination, this.databaseBytes);
    this.databaseBytes = null;
  }

  async withAttachableFile<Result>(
    path: FilePath,
    task: (filename: string) => Promise<Result>,
  ): Promise<Result> {
    // sql.js exposes its virtual file system only as the files behind its Database objects.
    const fileOwner = await createSqlJsDatabase(
      this.files.hasFile(path) ? this.files.readFile(path) : null,
    );
    try {
      return await task((fileOwner as Database & { filename: string }).filename);
    } finally {
      const bytes = closeAndExport(fileOwner);
      if (bytes?.length) await this.files.writeFile(path, bytes);
    }
  }
}
