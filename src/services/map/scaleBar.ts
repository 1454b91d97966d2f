import type { MapCamera } from '@/types/map.types';
import { formatInteger } from '@/utils/text';

import { getMetresPerPoint } from './projection';

const MAX_WIDTH = 110;

/** The longest round length (1, 2 or 5 × 10ⁿ m) that fits the bar, true at the centre of the view. */
export function getScaleBar(camera: MapCamera): { width: number; label: string } {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxLengthM = metresPerPoint * MAX_WIDTH;
  const unitM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = unitM * ([5, 2].find((factor) => factor * unitM <= maxLengthM) ?? 1);
  return {
    width: lengthM / metresPerPoint,
    label: lengthM >= 1000 ? `${formatInteger(lengthM / 1000)} km` : `${lengthM} m`,
  };
}
