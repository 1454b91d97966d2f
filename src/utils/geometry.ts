import LatLon from 'geodesy/latlon-spherical.js';

import type { Coordinates } from '@/types/geo.types';

import { formatInteger } from './text';

/** Great-circle distance, within 0.5% of the ellipsoidal one. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  return new LatLon(from.lat, from.lon).distanceTo(new LatLon(to.lat, to.lon));
}

export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** "106 m", "1.2 km", "1,340 km". */
export function formatLength(lengthM: number): string {
  if (lengthM < 999.5) return `${Math.round(lengthM)} m`;
  if (lengthM < 99_950) return `${(lengthM / 1000).toFixed(1)} km`;
  return `${formatInteger(lengthM / 1000)} km`;
}
