import { MIGRATIONS, NewerDatabaseError } from '@/services/storage/migrations';

import { buildProject } from '../../support/builders';
import { createRepositoryOn, createSqlDatabase } from '../../support/sqlRepository';

const ADD_TABLE = 'CREATE TABLE added (id TEXT)';
const project = buildProject();
const getSchemaVersion = (database) => database.exec('PRAGMA user_version')[0].values[0][0];

async function createDatabaseWithProject() {
  const database = await createSqlDatabase();
  const repository = createRepositoryOn(database);
  await repository.open();
  await repository.applyChanges({ save: { projects: [project] } });
  return database;
}

test('applies only the pending migrations', async () => {
  const database = await createDatabaseWithProject();

  await createRepositoryOn(database, [...MIGRATIONS, ADD_TABLE]).open();

  expect(getSchemaVersion(database)).toBe(MIGRATIONS.length + 1);
});

test('leaves the old database usable when a migration fails', async () => {
  const database = await createDatabaseWithProject();
  const failingMigrations = [...MIGRATIONS, 'DELETE FROM projects', 'NOT SQL'];

  await expect(createRepositoryOn(database, failingMigrations).open()).rejects.toThrow('syntax error');

  const repository = createRepositoryOn(database);
  await repository.open();
  expect(await repository.getRecord('projects', project.id)).toEqual(project);
});

test('refuses a database from a newer version and leaves it untouched', async () => {
  const database = await createSqlDatabase();
  database.exec('PRAGMA user_version = 99');

  await expect(createRepositoryOn(database).open()).rejects.toThrow(NewerDatabaseError);

  expect(getSchemaVersion(database)).toBe(99);
});
