import { Asset } from 'expo-asset';

import worldTilesModule from '@/assets/tiles/world.pmtiles';
import type { FileStorage } from '@/types/fileStorage.types';
import type { BundledAssets } from '@/types/platform.types';

import { fetchBlob } from '../fetchBlob';
import { writeBlob } from './fileStorage';

/** Fetches the assets at once, so that they can be copied after the browser goes offline. */
export async function loadBundledAssets(fileStorage: FileStorage): Promise<BundledAssets> {
  const worldTiles = await fetchBlob(Asset.fromModule(worldTilesModule).uri);
  return { copyWorldTiles: (targetPath) => writeBlob(fileStorage, targetPath, worldTiles) };
}
