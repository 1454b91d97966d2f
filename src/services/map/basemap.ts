import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ServiceContext } from '@/services/serviceContext';
import { isSiteMapFileIntact } from '@/services/siteMaps/siteMaps';
import { WORLD_TILES_PATH } from '@/services/storage/storagePaths';
import type { MapCamera } from '@/types/map.types';
import type { SiteMapSource, TileFileFormat } from '@/types/siteMap.types';
import { logError } from '@/utils/errors';

import { WORLD_TILES_HIDDEN_ZOOM, buildMapStyle, getMinVisibleZoom } from './mapStyle';
import { readPmtilesHeader } from './pmtilesFile';
import { isWithinBounds } from './projection';

/** MapLibre takes a URI after pmtiles:// and an absolute path after mbtiles://. */
function getTileSourceUrl({ fileStorage }: ServiceContext, format: TileFileFormat, path: string): string {
  const uri = fileStorage.resolveUri(path);
  return format === 'pmtiles' ? `pmtiles://${uri}` : `mbtiles://${uri.replace('file://', '')}`;
}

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
    return getTileSourceUrl(context, 'pmtiles', WORLD_TILES_PATH);
  } catch (error) {
    logError('prepareWorldTiles', error);
    return null;
  }
}

/** Null when the map has been deleted or its file cannot be read. */
async function prepareSiteMap(context: ServiceContext, siteMapId: string): Promise<SiteMapSource | null> {
  try {
    const siteMap = await context.repository.getRecord('siteMaps', siteMapId);
    if (!siteMap || !(await isSiteMapFileIntact(context, siteMap))) return null;
    return { ...siteMap, url: getTileSourceUrl(context, siteMap.format, siteMap.fileUri) };
  } catch (error) {
    logError(`prepareSiteMap(${siteMapId})`, error);
    return null;
  }
}

export interface Basemap {
  mapStyle: StyleSpecification;
  worldTilesUrl: string | null;
  /** The site map that `mapStyle` draws. */
  siteMap: SiteMapSource | null;
}

export async function loadBasemap(context: ServiceContext, siteMapId: string | null): Promise<Basemap> {
  const worldTilesUrl = await prepareWorldTiles(context);
  const siteMap = siteMapId === null ? null : await prepareSiteMap(context, siteMapId);
  return { mapStyle: buildMapStyle(worldTilesUrl, siteMap), worldTilesUrl, siteMap };
}

interface BasemapState extends Omit<Basemap, 'mapStyle'> {
  isConnected: boolean;
}

/** A site map covers the view while it is drawn under the view's centre. */
export function isBasemapUnavailable(
  { worldTilesUrl, siteMap, isConnected }: BasemapState,
  camera: MapCamera,
): boolean {
  if (siteMap && camera.zoom >= getMinVisibleZoom(siteMap) && isWithinBounds(camera.center, siteMap))
    return false;
  return worldTilesUrl === null || (!isConnected && camera.zoom >= WORLD_TILES_HIDDEN_ZOOM);
}
