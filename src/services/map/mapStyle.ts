import type { ExpressionSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { mapColors } from '@/theme/colors';
import type { SiteMapSource } from '@/types/siteMap.types';

// The world tiles end at zoom 6. Beyond these zooms their coastline is kilometres off, so they fade to plain land.
const FADE_START_ZOOM = 7.5;
export const WORLD_TILES_HIDDEN_ZOOM = 9;

const RASTER_TILE_SIZE = 256;
// The camera's zoom is defined for 512 pt tiles, so MapLibre draws 256 pt tiles of zoom round(cameraZoom + 1).
const RASTER_ZOOM_OFFSET = 1.5;

/** The lowest camera zoom at which tiles of `minZoom` are drawn. */
export function getMinVisibleZoom({ minZoom }: { minZoom: number }): number {
  return minZoom - RASTER_ZOOM_OFFSET;
}

function fadeWithZoom(from: number | string, to: number | string): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], FADE_START_ZOOM, from, WORLD_TILES_HIDDEN_ZOOM, to];
}

/** With no `worldTilesUrl`, a plain ground with no source. */
function buildWorldStyle(worldTilesUrl: string | null): StyleSpecification {
  if (worldTilesUrl === null) {
    return {
      version: 8,
      sources: {},
      layers: [{ id: 'ground', type: 'background', paint: { 'background-color': mapColors.plainGround } }],
    };
  }
  const worldLayer = { source: 'world', maxzoom: WORLD_TILES_HIDDEN_ZOOM };
  return {
    version: 8,
    sources: { world: { type: 'vector', url: worldTilesUrl } },
    layers: [
      // The file has no ocean tiles, so the background is the water.
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': fadeWithZoom(mapColors.water, mapColors.land) },
      },
      {
        ...worldLayer,
        id: 'land',
        type: 'fill',
        'source-layer': 'land',
        paint: { 'fill-color': mapColors.land, 'fill-antialias': false },
      },
      {
        ...worldLayer,
        id: 'borders',
        type: 'line',
        'source-layer': 'borders',
        paint: { 'line-color': mapColors.border, 'line-opacity': fadeWithZoom(1, 0) },
      },
      {
        ...worldLayer,
        id: 'coast',
        type: 'line',
        'source-layer': 'coast',
        paint: { 'line-color': mapColors.coast, 'line-opacity': fadeWithZoom(1, 0) },
      },
    ],
  };
}

/** The style has no glyphs, so it must have no symbol layer. */
export function buildMapStyle(
  worldTilesUrl: string | null,
  siteMap: SiteMapSource | null = null,
): StyleSpecification {
  const worldStyle = buildWorldStyle(worldTilesUrl);
  if (siteMap === null) return worldStyle;
  const { format, url, minZoom, maxZoom, west, south, east, north } = siteMap;
  // Given `url`, MapLibre Native takes an MBTiles file's zoom range from its metadata rows, unchecked. Given
  // `tiles`, it takes the range below and opens the path before "?".
  const tileLocation = format === 'mbtiles' ? { tiles: [`${url}?tile={z}/{x}/{y}`] } : { url };
  return {
    ...worldStyle,
    sources: {
      ...worldStyle.sources,
      siteMap: {
        type: 'raster',
        ...tileLocation,
        tileSize: RASTER_TILE_SIZE,
        minzoom: minZoom,
        maxzoom: maxZoom,
        bounds: [west, south, east, north],
      },
    },
    // The layer has no maxzoom, so the last tiles are enlarged beyond the source's.
    layers: [...worldStyle.layers, { id: 'siteMap', type: 'raster', source: 'siteMap' }],
  };
}
