import { openSqliteConnection } from '@/platform/sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const { openDatabaseAsync } = jest.requireMock('expo-sqlite');
const database = { execAsync: jest.fn(), getAllAsync: jest.fn(), closeAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
});

test('opens the database file that existing installations use', async () => {
  await openSqliteConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('lithopin.db');
});

test('runs a script of several statements', async () => {
  const connection = await openSqliteConnection();

  await connection.executeScript('PRAGMA foreign_keys = ON; BEGIN');

  expect(database.execAsync).toHaveBeenCalledWith('PRAGMA foreign_keys = ON; BEGIN');
});

test('binds positional parameters and returns the rows', async () => {
  database.getAllAsync.mockResolvedValue([{ name: 'SS-001', site: null }]);
  const connection = await openSqliteConnection();

  const rows = await connection.executeQuery('SELECT ? AS name, ? AS site', ['SS-001', null]);

  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ? AS name, ? AS site', ['SS-001', null]);
  expect(rows).toEqual([{ name: 'SS-001', site: null }]);
});

test('rejects with the SQLite error', async () => {
  database.getAllAsync.mockRejectedValue(new Error('Error code 13: database or disk is full'));
  const connection = await openSqliteConnection();

  await expect(connection.executeQuery('DELETE FROM photos', [])).rejects.toThrow('database or disk is full');
});

test('closes the database', async () => {
  const connection = await openSqliteConnection();

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
