import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/repository.types';

const DATABASE_NAME = 'lithopin.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
