/** WGS84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export type CoordinateAxis = keyof Coordinates;

export type Hemisphere = 'north' | 'south';

export interface UtmZone {
  zone: number;
  hemisphere: Hemisphere;
}

/** Metres, on WGS84. */
export interface UtmCoordinates extends UtmZone {
  easting: number;
  northing: number;
}
