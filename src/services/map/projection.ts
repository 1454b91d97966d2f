import type { Coordinates } from '@/types/geo.types';
import type { Bounds, MapCamera, MapViewport, ScreenPoint, ViewSize } from '@/types/map.types';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/utils/geometry';

export const MAX_ZOOM = 20;
/** About 300 m across a phone. */
export const SITE_ZOOM = 16.5;
const MAX_MERCATOR_LAT = 85.051129;
const MAP_EDGE_LAT = 85.05;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const WORLD_CAMERA: MapCamera = { center: { lat: 10, lon: 10 }, zoom: 0.5 };

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Web Mercator y, from 0 at the north edge to 1 at the south edge. */
function toMercatorY(lat: number): number {
  const sine = Math.sin(Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

/** Takes the copy of the world that is nearest to the centre of the view. */
export function projectToScreen(viewport: MapViewport, { lat, lon }: Coordinates): ScreenPoint {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.width / 2 + (wrapLongitude(lon - viewport.center.lon) / 360) * worldSize,
    y: viewport.height / 2 + (toMercatorY(lat) - toMercatorY(viewport.center.lat)) * worldSize,
  };
}

export function measureScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The visible area, extended on each side by `marginRatio` of the view. */
export function getViewBounds({ center, zoom, width, height }: MapViewport, marginRatio = 0): Bounds {
  const scale = (0.5 + marginRatio) / getWorldSize(zoom);
  const halfLonSpan = Math.min(180, width * scale * 360);
  const centerY = toMercatorY(center.lat);
  return {
    west: center.lon - halfLonSpan,
    east: center.lon + halfLonSpan,
    north: fromMercatorY(Math.max(0, centerY - height * scale)),
    south: fromMercatorY(Math.min(1, centerY + height * scale)),
  };
}

/** Latitudes beyond the Mercator limit count as on the map's edge, where they are drawn. */
export function isWithinBounds({ lat, lon }: Coordinates, { west, south, east, north }: Bounds): boolean {
  const isInLatRange = (lat >= south || south < -MAP_EDGE_LAT) && (lat <= north || north > MAP_EDGE_LAT);
  return isInLatRange && (lon - west + 720) % 360 <= east - west;
}

export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** The narrower of the two boxes around `points`: the plain one, or the one across the antimeridian. */
export function getPointBounds(points: readonly Coordinates[]): Bounds {
  const plain = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  const across = { west: Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    const positiveLon = lon < 0 ? lon + 360 : lon;
    if (lat < plain.south) plain.south = lat;
    if (lat > plain.north) plain.north = lat;
    if (lon < plain.west) plain.west = lon;
    if (lon > plain.east) plain.east = lon;
    if (positiveLon < across.west) across.west = positiveLon;
    if (positiveLon > across.east) across.east = positiveLon;
  }
  return plain.east - plain.west > 180 && across.east - across.west < plain.east - plain.west
    ? { ...plain, ...across }
    : plain;
}

interface FitOptions {
  /** Points kept free on each side. */
  padding: ScreenPoint;
  maxZoom?: number;
}

/** The camera that shows all of `points`, or the world when there are none. */
export function fitCamera(
  points: readonly Coordinates[],
  size: ViewSize,
  { padding, maxZoom = MAX_ZOOM }: FitOptions,
): MapCamera {
  if (points.length === 0) return WORLD_CAMERA;
  const { west, east, south, north } = getPointBounds(points);
  const [northY, southY] = [toMercatorY(north), toMercatorY(south)];
  const worldSize = Math.min(
    Math.max(size.width - 2 * padding.x, size.width / 3) / ((east - west) / 360),
    Math.max(size.height - 2 * padding.y, size.height / 3) / (southY - northY),
  );
  return {
    center: { lat: fromMercatorY((northY + southY) / 2), lon: wrapLongitude((west + east) / 2) },
    zoom: Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)),
  };
}
