import { UserFacingError } from '@/utils/errors';
import { formatInteger } from '@/utils/text';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1e6;
const MAX_POINT_COUNT = 20_000;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new UserFacingError(
    `This file holds more than ${MAX_FILE_MEGABYTES} MB. Save a copy with only the points, and import that.`,
  );
}

export function checkPointCount(pointCount: number): void {
  if (pointCount <= MAX_POINT_COUNT) return;
  throw new UserFacingError(
    `This file has more than ${formatInteger(MAX_POINT_COUNT)} points. Split it into smaller files.`,
  );
}
