import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { ReadOnlyDatabase } from '@/types/platform.types';

import { toSqlConnection } from './sqliteConnection';

/** expo-sqlite joins the directory and `path` and parses the result as a URI, so `path` must need no escaping. */
export async function openReadOnlyDatabase(path: string): Promise<ReadOnlyDatabase> {
  const database = await openDatabaseAsync(path, { useNewConnection: true }, Paths.document.uri);
  // expo-sqlite has no read-only open flag.
  await database.execAsync('PRAGMA query_only = ON');
  return toSqlConnection(database);
}
