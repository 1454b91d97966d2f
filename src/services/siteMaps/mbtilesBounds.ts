import type { Bounds } from '@/types/map.types';
import { RADIANS_PER_DEGREE } from '@/utils/geometry';

/** Inclusive. Rows count from the south, as MBTiles stores them. */
export interface TileRange {
  zoom: number;
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

/** Parses a `bounds` metadata row, "west,south,east,north". Null when it is not a box in degrees. */
export function parseDeclaredBounds(text: string): Bounds | null {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(Number);
  const isLonRangeValid = -180 <= west && west < east && east <= 180;
  const isLatRangeValid = -90 <= south && south < north && north <= 90;
  return isLonRangeValid && isLatRangeValid ? { west, south, east, north } : null;
}

export function getTileRangeBounds({ zoom, minColumn, maxColumn, minRow, maxRow }: TileRange): Bounds {
  const tileCount = 2 ** zoom;
  const getWestEdge = (column: number): number => (column / tileCount) * 360 - 180;
  const getSouthEdge = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * ((2 * row) / tileCount - 1))) / RADIANS_PER_DEGREE;
  return {
    west: getWestEdge(minColumn),
    south: getSouthEdge(minRow),
    east: getWestEdge(maxColumn + 1),
    north: getSouthEdge(maxRow + 1),
  };
}
