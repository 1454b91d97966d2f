import EllipsoidalPoint from 'geodesy/latlon-ellipsoidal-vincenty.js';
import SphericalPoint from 'geodesy/latlon-spherical.js';

import type { Coordinates } from '@/types/geo.types';

import { findMinimum } from './arrays';
import { formatInteger } from './text';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Distance on the WGS84 ellipsoid. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  // With absolute longitudes, geodesy takes 180 and −180 for antipodes.
  const lonDifference = wrapLongitude(to.lon - from.lon);
  const distanceM = new EllipsoidalPoint(from.lat, 0).distanceTo(new EllipsoidalPoint(to.lat, lonDifference));
  // Vincenty's method does not converge for nearly antipodal points.
  return Number.isNaN(distanceM)
    ? new SphericalPoint(from.lat, from.lon).distanceTo(new SphericalPoint(to.lat, to.lon))
    : distanceM;
}

/** Initial bearing in degrees clockwise from true north. Null between identical points. */
export function measureBearing(from: Coordinates, to: Coordinates): number | null {
  const bearing = new SphericalPoint(from.lat, from.lon).initialBearingTo(new SphericalPoint(to.lat, to.lon));
  return Number.isNaN(bearing) ? null : bearing;
}

export function moveCoordinates(from: Coordinates, distanceM: number, bearing: number): Coordinates {
  const { lat, lon } = new SphericalPoint(from.lat, from.lon).destinationPoint(distanceM, bearing);
  return { lat, lon };
}

/** Wraps into [−180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Orders points as their distance from `origin` does, at a fraction of the cost of measuring it. */
export function getProximityKey(origin: Coordinates, point: Coordinates): number {
  const latTerm = Math.sin(((point.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((point.lon - origin.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return (
    latTerm + Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(point.lat * RADIANS_PER_DEGREE) * lonTerm
  );
}

export function findNearestPoint<Point extends Coordinates>(
  origin: Coordinates,
  points: readonly Point[],
): Point | undefined {
  return findMinimum(points, (point) => getProximityKey(origin, point));
}

/** "342°". */
export function formatBearing(bearing: number): string {
  return `${Math.round(bearing) % 360}°`;
}

/** "106 m away · 342°". */
export function formatOffset(from: Coordinates, to: Coordinates): string {
  const bearing = measureBearing(from, to);
  const distance = `${formatLength(measureDistanceM(from, to))} away`;
  return bearing === null ? distance : `${distance} · ${formatBearing(bearing)}`;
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
