import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import worldTilesModule from '@/assets/tiles/world.pmtiles';
import type { BundledAssets } from '@/types/platform.types';

import { moveToDocumentPath } from './documentPaths';

export const bundledAssets: BundledAssets = {
  async copyWorldTiles(targetPath) {
    // A release build makes no request: Android extracts the resource to the cache, and iOS returns the
    // file in the read-only app bundle.
    const { localUri } = await Asset.fromModule(worldTilesModule).downloadAsync();
    if (localUri === null) throw new Error('Asset world.pmtiles has no localUri after downloadAsync');

    // An interrupted copy must not leave a truncated file with a valid header at `targetPath`.
    const temporaryFile = new File(Paths.cache, 'world.pmtiles');
    await new File(localUri).copy(temporaryFile, { overwrite: true });
    await moveToDocumentPath(temporaryFile.uri, targetPath);
  },
};
