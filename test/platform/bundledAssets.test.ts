import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { bundledAssets } from '@/platform/bundledAssets';
import { fileStorage } from '@/platform/fileStorage';

import { clearFileSystem, readDocumentText, writeCacheFile } from './support/mockFileSystem';

jest.mock('@/assets/tiles/world.pmtiles', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const TARGET_PATH = 'basemap/world-v1.pmtiles';

function mockAsset(content: string) {
  const localUri = writeCacheFile('ExponentAsset-0a1b.pmtiles', content);
  (Asset.fromModule as jest.Mock).mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  return localUri;
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('copies the tiles into a new directory', async () => {
  mockAsset('tiles');

  await bundledAssets.copyWorldTiles(TARGET_PATH);

  expect(await readDocumentText(TARGET_PATH)).toBe('tiles');
});

test('keeps the source file, which is read-only on iOS', async () => {
  const localUri = mockAsset('tiles');

  await bundledAssets.copyWorldTiles(TARGET_PATH);

  expect(new File(localUri).exists).toBe(true);
});

test('replaces an existing copy', async () => {
  mockAsset('corrupt');
  await bundledAssets.copyWorldTiles(TARGET_PATH);
  mockAsset('tiles');

  await bundledAssets.copyWorldTiles(TARGET_PATH);

  expect(await readDocumentText(TARGET_PATH)).toBe('tiles');
});

test('leaves no truncated file at the target path when the copy fails', async () => {
  mockAsset('tiles');
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    (destination as File).write('til');
    throw new Error('ENOSPC');
  });

  await expect(bundledAssets.copyWorldTiles(TARGET_PATH)).rejects.toThrow('ENOSPC');

  expect(await fileStorage.getFileSize(TARGET_PATH)).toBeNull();
});
