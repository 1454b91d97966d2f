import { Directory, File, Paths } from 'expo-file-system';
import { CodedError } from 'expo-modules-core';

import { moveToDocumentPath } from '@/platform/documentPaths';
import { fileStorage } from '@/platform/fileStorage';
import { saveToDevice } from '@/platform/saveToDevice';

import { clearFileSystem, readDocumentText, writeCacheFile } from './support/mockFileSystem';

const SOURCE_PATH = 'exports/North Ridge v1.2.zip';
const copyFile = File.prototype.copy;

/** Mocks Android's copy into a picked directory, and returns that directory's contents by file name. */
function mockPickedDirectory(contentsByName = {}, writeError = null) {
  const directory = new Directory(Paths.cache, 'picked');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (destination, options) {
    if (destination !== directory) return copyFile.call(this, destination, options);
    if (this.name in contentsByName && !options?.overwrite) {
      throw new CodedError('ERR_DESTINATION_ALREADY_EXISTS', 'Destination already exists');
    }
    if (writeError) throw writeError;
    contentsByName[this.name] = await this.text();
  });
  return contentsByName;
}

beforeEach(async () => {
  clearFileSystem();
  await moveToDocumentPath(writeCacheFile('source.zip', 'new'), SOURCE_PATH);
});
afterEach(() => jest.restoreAllMocks());

test('copies the file into the picked directory', async () => {
  const contentsByName = mockPickedDirectory();

  expect(await saveToDevice(SOURCE_PATH)).toBe('saved');
  expect(contentsByName).toEqual({ 'North Ridge v1.2.zip': 'new' });
});

test('uses the first unused number when the name exists', async () => {
  const existingFiles = { 'North Ridge v1.2.zip': 'first', 'North Ridge v1.2 (2).zip': 'second' };
  const contentsByName = mockPickedDirectory({ ...existingFiles });

  await saveToDevice(SOURCE_PATH);

  expect(contentsByName).toEqual({ ...existingFiles, 'North Ridge v1.2 (3).zip': 'new' });
});

test('leaves only the source in private storage after a numbered copy', async () => {
  mockPickedDirectory({ 'North Ridge v1.2.zip': 'first' });

  await saveToDevice(SOURCE_PATH);

  expect(await readDocumentText(SOURCE_PATH)).toBe('new');
  expect(await fileStorage.listFiles('tmp')).toEqual([]);
});

test('deletes the temporary file when a numbered copy fails', async () => {
  mockPickedDirectory({ 'North Ridge v1.2.zip': 'first' }, new Error('ENOSPC'));

  await expect(saveToDevice(SOURCE_PATH)).rejects.toThrow('ENOSPC');
  expect(await fileStorage.listFiles('tmp')).toEqual([]);
});

test('reports a cancelled directory picker', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(new CodedError('ERR_PICKER_CANCELLED', 'Cancelled'));

  expect(await saveToDevice(SOURCE_PATH)).toBe('cancelled');
});

test('rejects when the directory picker fails', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No Activity found'));

  await expect(saveToDevice(SOURCE_PATH)).rejects.toThrow('No Activity found');
});
