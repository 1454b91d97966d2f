import Utm, { LatLon } from 'geodesy/utm.js';

import type { Coordinates, UtmCoordinates } from '@/types/geo.types';

import { wrapLongitude } from './geometry';

// @types/geodesy omits the documented last parameter, verifyEN.
const UtmConstructor = Utm as new (...parameters: [...ConstructorParameters<typeof Utm>, boolean?]) => Utm;

const MIN_UTM_LAT = -80;
const MAX_UTM_LAT = 84;

/** Null near the poles, where UTM is undefined. */
export function convertToUtm({ lat, lon }: Coordinates): UtmCoordinates | null {
  if (lat < MIN_UTM_LAT || lat > MAX_UTM_LAT) return null;
  // geodesy fails at longitude 180, and within a rounding error of it or of the equator.
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(9));
  const { zone, hemisphere, easting, northing } = new LatLon(
    roundDegrees(lat),
    wrapLongitude(roundDegrees(lon)),
  ).toUtm();
  return { zone, hemisphere: hemisphere === 'N' ? 'north' : 'south', easting, northing };
}

/** Checks no range, so that grid lines can extend past a zone's edge and the equator. */
export function convertFromUtm({ zone, hemisphere, easting, northing }: UtmCoordinates): Coordinates {
  const utm = new UtmConstructor(
    zone,
    hemisphere === 'north' ? 'N' : 'S',
    easting,
    northing,
    undefined,
    undefined,
    undefined,
    false,
  );
  const { lat, lon } = utm.toLatLon();
  return { lat, lon };
}
