import EllipsoidalPoint from 'geodesy/latlon-ellipsoidal-vincenty.js';
import SphericalPoint from 'geodesy/latlon-spherical.js';

import type { Coordinates } from '@/types/geo.types';

import { formatInteger } from './text';

/** Distance on the WGS84 ellipsoid. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const distanceM = new EllipsoidalPoint(from.lat, from.lon).distanceTo(new EllipsoidalPoint(to.lat, to.lon));
  // Vincenty's method does not converge for nearly antipodal points.
  return Number.isNaN(distanceM)
    ? new SphericalPoint(from.lat, from.lon).distanceTo(new SphericalPoint(to.lat, to.lon))
    : distanceM;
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
