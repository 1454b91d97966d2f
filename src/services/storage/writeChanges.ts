import type { SqlConnection, SurveyChanges, SurveyRecords, TableName } from '@/types/repository.types';
import { splitIntoChunks } from '@/utils/arrays';

import { TABLE_NAMES, encodeRecords, getWrittenColumns } from './tables';
import { runInTransaction } from './transaction';

// Few round trips to the native module, and far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

function buildPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

async function deleteRecords(connection: SqlConnection, table: TableName, ids: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    await connection.executeQuery(
      `DELETE FROM ${table} WHERE id IN ${buildPlaceholders(chunk.length)}`,
      chunk,
    );
  }
}

/** Uses ON CONFLICT DO UPDATE: INSERT OR REPLACE would delete the old row and cascade to its children. */
async function upsertRecords<Table extends TableName>(
  connection: SqlConnection,
  table: Table,
  records: SurveyRecords[Table][],
): Promise<void> {
  const columns = getWrittenColumns(table).map((column) => `"${column}"`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    const rows = Array(chunk.length).fill(buildPlaceholders(columns.length)).join(', ');
    await connection.executeQuery(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
      encodeRecords(table, chunk),
    );
  }
}

export function writeChanges(connection: SqlConnection, changes: SurveyChanges): Promise<void> {
  return runInTransaction(connection, async () => {
    for (const table of TABLE_NAMES) await deleteRecords(connection, table, changes.remove?.[table] ?? []);
    for (const table of TABLE_NAMES) await upsertRecords(connection, table, changes.save?.[table] ?? []);
    for (const [name, value] of Object.entries(changes.settings ?? {})) {
      await connection.executeQuery('REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
    }
  });
}
