import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/platform';

export const DATABASE_NAME = 'fivefinch.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
