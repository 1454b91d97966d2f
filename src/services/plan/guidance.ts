import type { Coordinates } from '@/types/geo.types';
import type { PositionFix } from '@/types/location.types';
import { measureBearing, measureDistanceM } from '@/utils/geometry';

export interface Guidance {
  distanceM: number;
  /** Degrees from true north; null on the very point. */
  bearing: number | null;
  /** Closer than the fix can tell apart. */
  hasArrived: boolean;
}

export function getGuidance(fix: PositionFix, target: Coordinates): Guidance {
  const distanceM = measureDistanceM(fix, target);
  return { distanceM, bearing: measureBearing(fix, target), hasArrived: distanceM <= (fix.accuracyM ?? 0) };
}

/** Degrees clockwise from the top of the screen. With no heading, the top is north. */
export function getArrowRotation(bearing: number, heading: number | null): number {
  return (bearing - (heading ?? 0) + 360) % 360;
}
