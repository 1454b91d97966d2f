import { openReadOnlyDatabase } from '@/platform/readOnlyDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///documents/' } } }));

const { openDatabaseAsync } = jest.requireMock('expo-sqlite');
const database = { execAsync: jest.fn() };

beforeEach(async () => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
  await openReadOnlyDatabase('tmp/copy');
});

test('opens the file in the document directory on a connection of its own', () => {
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'tmp/copy',
    { useNewConnection: true },
    'file:///documents/',
  );
});

test('disables writes', () => {
  expect(database.execAsync).toHaveBeenCalledWith('PRAGMA query_only = ON');
});
