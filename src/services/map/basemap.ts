import type { ServiceContext } from '@/services/serviceContext';
import { WORLD_TILES_PATH } from '@/services/storage/storagePaths';
import type { MapCamera } from '@/types/map.types';
import { logError } from '@/utils/errors';

import { WORLD_TILES_HIDDEN_ZOOM } from './mapStyle';
import { readPmtilesHeader } from './pmtilesFile';

async function areWorldTilesIntact({ fileStorage }: ServiceContext): Promise<boolean> {
  const isPresent = (await fileStorage.getFileSize(WORLD_TILES_PATH)) !== null;
  return isPresent && (await readPmtilesHeader(fileStorage, WORLD_TILES_PATH)) !== null;
}

/**
 * The URL of the world tiles, copied from the app bundle if need be; null when they cannot be read.
 * MapLibre reports no source errors, so the file is checked before a style names it.
 */
export async function prepareWorldTiles(context: ServiceContext): Promise<string | null> {
  try {
    if (!(await areWorldTilesIntact(context))) await context.bundledAssets.copyWorldTiles(WORLD_TILES_PATH);
    if (!(await areWorldTilesIntact(context)))
      throw new Error(`${WORLD_TILES_PATH} is not a whole PMTiles archive`);
    return `pmtiles://${context.fileStorage.resolveUri(WORLD_TILES_PATH)}`;
  } catch (error) {
    logError('prepareWorldTiles', error);
    return null;
  }
}

interface BasemapState {
  worldTilesUrl: string | null;
  isConnected: boolean;
}

export function isBasemapUnavailable(
  { worldTilesUrl, isConnected }: BasemapState,
  camera: MapCamera,
): boolean {
  return worldTilesUrl === null || (!isConnected && camera.zoom >= WORLD_TILES_HIDDEN_ZOOM);
}
