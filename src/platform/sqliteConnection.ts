import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/types/repository.types';

const DATABASE_NAME = 'lithopin.db';

export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export async function openSqliteConnection(): Promise<SqlConnection> {
  return toSqlConnection(await openDatabaseAsync(DATABASE_NAME));
}
