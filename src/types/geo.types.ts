/** WGS84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export type CoordinateAxis = keyof Coordinates;
