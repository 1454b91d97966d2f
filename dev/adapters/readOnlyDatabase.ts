import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmModule from 'sql.js/dist/sql-wasm-browser.wasm';

import type { ReadOnlyDatabase } from '@/types/platform.types';
import type { SqlValue } from '@/types/repository.types';

import { fetchBlob } from '../fetchBlob';

export type DatabaseReader = (uri: string) => Promise<ReadOnlyDatabase>;

/**
 * Loads sql.js at once, so that a file can be opened after the browser goes offline. Unlike the phone's SQLite,
 * it holds the whole file in memory.
 */
export async function loadDatabaseReader(): Promise<DatabaseReader> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(wasmModule).uri });
  return async (uri) => {
    const blob = await fetchBlob(uri);
    const database = new Database(new Uint8Array(await blob.arrayBuffer()));
    database.run('PRAGMA query_only = ON');
    return {
      async executeQuery<Row>(sql: string, parameters: SqlValue[]) {
        const statement = database.prepare(sql, parameters);
        try {
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          return rows;
        } finally {
          statement.free();
        }
      },
      close: async () => database.close(),
    };
  };
}
