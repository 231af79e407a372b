import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/platform';

export const DATABASE_NAME = 'fivefinch.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  // Android remounts the app when the text size changes. A shared native connection would be closed
  // when the first mount's wrapper is garbage-collected (expo/expo#48999).
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
