import initSqlJs from 'sql.js';

import { createSqlRepository } from '@/services/storage/sqlRepository';

import { createSqlJsConnection } from '../fakes/sqlJsConnection';

export async function createSqlDatabase() {
  return new (await initSqlJs()).Database();
}

/** The app's SQL repository on a sql.js `database`, not yet opened. */
export function createRepositoryOn(database, migrations = undefined) {
  return createSqlRepository(async () => createSqlJsConnection(database), migrations);
}
