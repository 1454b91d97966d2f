import type { SqlConnection } from '@/types/repository.types';
import { getErrorMessage, logError } from '@/utils/errors';

export async function runInTransaction(connection: SqlConnection, task: () => Promise<void>): Promise<void> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    await task();
    await connection.executeScript('COMMIT');
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}

async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  try {
    await connection.executeScript('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR.
    if (!getErrorMessage(error).includes('no transaction is active')) logError('ROLLBACK', error);
  }
}
