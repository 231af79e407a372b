import { File } from 'expo-file-system';

import type { SqlEngine } from '@/services/platform';

import { getFileUri, moveFile, prepareFile } from './file-store';
import { DATABASE_NAME, openSqlConnection } from './sql-connection';

/** A journal holds part of the database's state and is found by its name. */
const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export const sqlEngine: SqlEngine = {
  openDatabase: openSqlConnection,

  async moveDatabase(destination) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const uri = getFileUri(`documents/SQLite/${DATABASE_NAME}${suffix}`);
      if (new File(uri).exists) await moveFile(uri, `${destination}${suffix}`);
    }
  },

  async withAttachableFile(path, task) {
    // expo-sqlite is compiled without SQLITE_USE_URI, so ATTACH needs a plain path.
    return task(decodeURIComponent(prepareFile(path).uri.replace(/^file:\/\//, '')));
  },
};
