import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from '@/platform/documentPicker';

import { clearFileSystem, readDocumentText, writeCacheFile } from './support/mockFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');

function mockPickedFile(overrides = {}) {
  const uri = writeCacheFile('1042', 'archive');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'North Ridge.zip', size: 7, ...overrides }],
  });
  return new File(uri);
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('offers every file type and disables the main-thread copy', async () => {
  mockPickedFile();

  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test.each([7, null])('returns the display name and sizeBytes %s', async (size) => {
  mockPickedFile({ size });

  expect(await documentPicker.pickDocument()).toMatchObject({ name: 'North Ridge.zip', sizeBytes: size });
});

test.each([
  ['keeps the original on Android', 'android', true],
  ['removes the temporary copy on iOS', 'ios', false],
] as const)('copyTo writes the target and %s', async (_description, os, expectedSourceExists) => {
  jest.replaceProperty(Platform, 'OS', os);
  const sourceFile = mockPickedFile();
  const document = await documentPicker.pickDocument();

  await document.copyTo('tmp/restore/archive.zip');

  expect(await readDocumentText('tmp/restore/archive.zip')).toBe('archive');
  expect(sourceFile.exists).toBe(expectedSourceExists);
});
