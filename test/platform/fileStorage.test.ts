import { File, Paths } from 'expo-file-system';

import { fileStorage } from '@/platform/fileStorage';

import { clearFileSystem, readDocumentText } from './support/mockFileSystem';

async function writeChunks(path: string, ...chunks: string[]) {
  const writer = await fileStorage.openWriter(path);
  for (const chunk of chunks) await writer.write(new TextEncoder().encode(chunk));
  await writer.close();
}

async function listPaths(directoryPath: string) {
  return (await fileStorage.listFiles(directoryPath)).sort();
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('resolves a path under the document directory', () => {
  expect(fileStorage.resolveUri('photos/a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('percent-encodes the characters that java.net.URI rejects', () => {
  const file = new File(fileStorage.resolveUri('exports/Pit [2] ^|#%.kmz'));

  expect(file.uri).toBe(`${Paths.document.uri}exports/Pit%20%5B2%5D%20%5E%7C%23%25.kmz`);
});

test('appends chunks to a new file in a new directory', async () => {
  await writeChunks('exports/project/a.kmz', 'one', 'two');

  expect(await readDocumentText('exports/project/a.kmz')).toBe('onetwo');
});

test('discards the previous content when a writer opens', async () => {
  await writeChunks('a.txt', 'previous content');

  await writeChunks('a.txt', 'new');

  expect(await readDocumentText('a.txt')).toBe('new');
});

test('rejects a write after close', async () => {
  const writer = await fileStorage.openWriter('a.txt');
  await writer.close();

  await expect(writer.write(Uint8Array.of(1))).rejects.toThrow('closed');
});

test('reads the bytes of a file', async () => {
  await writeChunks('a.txt', 'AB');

  expect([...(await fileStorage.readFile('a.txt'))]).toEqual([65, 66]);
});

test('reads ranges in any order', async () => {
  await writeChunks('a.txt', 'ABCDE');
  const reader = await fileStorage.openReader('a.txt');

  expect([...(await reader.read(3, 2))]).toEqual([68, 69]);
  expect([...(await reader.read(0, 1))]).toEqual([65]);
});

test('shortens a range at the end of the file', async () => {
  await writeChunks('a.txt', 'ABC');
  const reader = await fileStorage.openReader('a.txt');

  expect(reader.sizeBytes).toBe(3);
  expect([...(await reader.read(2, 10))]).toEqual([67]);
});

test('rejects a read after close', async () => {
  await writeChunks('a.txt', 'ABC');
  const reader = await fileStorage.openReader('a.txt');
  await reader.close();

  await expect(reader.read(0, 1)).rejects.toThrow('closed');
});

test('rejects opening a reader on a missing file', async () => {
  await expect(fileStorage.openReader('missing.txt')).rejects.toThrow('does not exist');
});

test('rejects reading a missing file', async () => {
  await expect(fileStorage.readFile('missing.txt')).rejects.toThrow('does not exist');
});

test.each([
  ['', 0],
  ['abc', 3],
])('reports the size of a file with content %j as %d', async (content, expectedSize) => {
  await writeChunks('a.txt', content);

  expect(await fileStorage.getFileSize('a.txt')).toBe(expectedSize);
});

test('reports a null size for a missing file', async () => {
  expect(await fileStorage.getFileSize('missing.txt')).toBeNull();
});

test('moves a file into a new directory', async () => {
  await writeChunks('tmp/a', 'content');

  await fileStorage.moveFile('tmp/a', 'exports/project/a.kmz');

  expect(await readDocumentText('exports/project/a.kmz')).toBe('content');
  expect(await listPaths('tmp')).toEqual([]);
});

test('replaces an existing file on move', async () => {
  await writeChunks('exports/a.kmz', 'old');
  await writeChunks('tmp/a', 'new');

  await fileStorage.moveFile('tmp/a', 'exports/a.kmz');

  expect(await readDocumentText('exports/a.kmz')).toBe('new');
});

test('deletes only the named file', async () => {
  await writeChunks('photos/a.jpg', 'a');
  await writeChunks('photos/b.jpg', 'b');

  await fileStorage.deleteFile('photos/a.jpg');

  expect(await listPaths('photos')).toEqual(['photos/b.jpg']);
});

test('deletes a directory recursively', async () => {
  await writeChunks('exports/project/a.kmz', 'a');

  await fileStorage.deleteDirectory('exports');

  expect(await fileStorage.getFileSize('exports/project/a.kmz')).toBeNull();
});

test.each(['deleteFile', 'deleteDirectory'] as const)('%s accepts a missing path', async (methodName) => {
  await expect(fileStorage[methodName]('missing')).resolves.toBeUndefined();
});

test('lists nested files with decoded relative paths', async () => {
  await writeChunks('exports/project/Río [2] 50%.kmz', 'abc');

  expect(await fileStorage.listFiles('exports')).toEqual(['exports/project/Río [2] 50%.kmz']);
  expect(await fileStorage.getModifiedTime('exports/project/Río [2] 50%.kmz')).toEqual(expect.any(Number));
});

test('lists no files for a missing directory', async () => {
  expect(await fileStorage.listFiles('missing')).toEqual([]);
});

test('reports the available disk space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(12_345);

  expect(await fileStorage.getFreeBytes()).toBe(12_345);
});
