import type { PositionFix } from '@/types/location.types';
import type { SamplePosition } from '@/types/sample.types';
import { measureDistanceM, wrapLongitude } from '@/utils/geometry';

import { roundToDecimetre } from './fixRules';

// A fix is an outlier when it is this many times further from the median position than the typical fix.
const OUTLIER_DISTANCE_RATIO = 3;
// A stationary receiver can repeat one position, which would make any other fix an outlier.
const MIN_OUTLIER_DISTANCE_M = 3;
const UNKNOWN_ACCURACY_M = 100;

export interface PositionAverage {
  position: SamplePosition;
  usedCount: number;
  droppedCount: number;
  /** The root mean square distance of the used fixes from `position`. */
  spreadM: number;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** Weights each fix by the inverse square of its accuracy. */
function getWeightedMean(fixes: PositionFix[], getValue: (fix: PositionFix) => number): number {
  const getWeight = (fix: PositionFix): number => (fix.accuracyM ?? UNKNOWN_ACCURACY_M) ** -2;
  const totalWeight = fixes.reduce((sum, fix) => sum + getWeight(fix), 0);
  return fixes.reduce((sum, fix) => sum + getValue(fix) * getWeight(fix), 0) / totalWeight;
}

/** Successive fixes share their errors, so the accuracy is never better than that of the best single fix. */
export function averageFixes(fixes: PositionFix[]): PositionAverage | null {
  const [firstFix] = fixes;
  if (!firstFix) return null;
  // Relative to the first fix, so that fixes on both sides of the antimeridian average correctly.
  const getLonOffset = (fix: PositionFix): number => wrapLongitude(fix.lon - firstFix.lon);
  const median = {
    lat: getMedian(fixes.map((fix) => fix.lat)),
    lon: firstFix.lon + getMedian(fixes.map(getLonOffset)),
  };
  const typicalDistanceM = getMedian(fixes.map((fix) => measureDistanceM(median, fix)));
  const maxDistanceM = Math.max(MIN_OUTLIER_DISTANCE_M, OUTLIER_DISTANCE_RATIO * typicalDistanceM);
  const usedFixes = fixes.filter((fix) => measureDistanceM(median, fix) <= maxDistanceM);

  const center = {
    lat: getWeightedMean(usedFixes, (fix) => fix.lat),
    lon: wrapLongitude(firstFix.lon + getWeightedMean(usedFixes, getLonOffset)),
  };
  const spreadM = roundToDecimetre(
    Math.sqrt(getWeightedMean(usedFixes, (fix) => measureDistanceM(center, fix) ** 2)),
  );
  const altitudeFixes = usedFixes.filter((fix) => fix.altitude !== null);
  const accuracies = usedFixes.flatMap((fix) => fix.accuracyM ?? []);
  return {
    position: {
      ...center,
      altitude:
        altitudeFixes.length > 0
          ? roundToDecimetre(getWeightedMean(altitudeFixes, (fix) => fix.altitude ?? 0))
          : null,
      accuracyM: accuracies.length > 0 ? Math.max(Math.min(...accuracies), spreadM) : null,
      positionSource: 'gps',
    },
    usedCount: usedFixes.length,
    droppedCount: fixes.length - usedFixes.length,
    spreadM,
  };
}
