import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { DATABASE_NAME, openSqlConnection } from '@/device/sql-connection';
import type { FilePath, SqlEngine } from '@/services/platform';

import { readBlob, writeBlob } from './file-store';

// In a browser expo-sqlite has a file system of its own, so files are copied in and out of it.
const ATTACHED_NAME = 'attached.db';

async function withDatabase<Result>(
  opening: Promise<SQLiteDatabase>,
  task: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await opening;
  try {
    return await task(database);
  } finally {
    await database.closeAsync();
  }
}

async function importDatabase(file: Blob, databaseName: string): Promise<void> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  await withDatabase(deserializeDatabaseAsync(bytes), (sourceDatabase) =>
    withDatabase(openDatabaseAsync(databaseName), (destDatabase) =>
      backupDatabaseAsync({ sourceDatabase, destDatabase }),
    ),
  );
}

async function exportDatabase(databaseName: string, destination: FilePath): Promise<void> {
  const bytes = await withDatabase(openDatabaseAsync(databaseName), (database) =>
    database.serializeAsync(),
  );
  await writeBlob(destination, bytes);
}

export const sqlEngine: SqlEngine = {
  openDatabase: openSqlConnection,

  async moveDatabase(destination) {
    // A browser cannot read a corrupt database back, so only a readable one is kept.
    await exportDatabase(DATABASE_NAME, destination).catch(console.warn);
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  async withAttachableFile(path, task) {
    await deleteDatabaseAsync(ATTACHED_NAME);
    try {
      const file = await readBlob(path);
      if (file?.size) await importDatabase(file, ATTACHED_NAME);
      const result = await task(ATTACHED_NAME);
      await exportDatabase(ATTACHED_NAME, path);
      return result;
    } finally {
      await deleteDatabaseAsync(ATTACHED_NAME);
    }
  },
};
