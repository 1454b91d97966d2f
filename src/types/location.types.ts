import type { Coordinates } from './geo.types';

export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

/** A position as the operating system reports it, with no validation. */
export interface PositionReading extends Coordinates {
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  altitudeDatum: 'ellipsoid' | 'seaLevel';
  timestampMs: number;
}

/** A reading that was current when it arrived. */
export interface PositionFix extends Coordinates {
  /** Metres above mean sea level; null when unknown. */
  altitude: number | null;
  accuracyM: number | null;
  /** Device clock at arrival. */
  receivedAtMs: number;
}
