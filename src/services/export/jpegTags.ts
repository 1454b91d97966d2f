import { concatBytes } from '@/services/archive/bytes';
import type { Photo } from '@/types/photo.types';
import { HEMISPHERE_LETTERS } from '@/utils/coordinateFormat';
import { formatUtcOffset } from '@/utils/localTime';

import { formatWallClock } from './exportFields';

/** An upper bound of the bytes that `insertExifTags` adds. */
export const MAX_EXIF_SEGMENT_BYTES = 512;

const SOI_MARKER_BYTES = 2;
const APP1_MARKER = [0xff, 0xe1];
const SEGMENT_LENGTH_BYTES = 2;
const UNITS_PER_SECOND = 10_000;
const UNITS_PER_MINUTE = 60 * UNITS_PER_SECOND;
const UNITS_PER_DEGREE = 60 * UNITS_PER_MINUTE;

/** Degrees, minutes and seconds as EXIF rationals. piexif's own helper loses the sixth decimal of a degree. */
function toDmsRationals(degrees: number): number[][] {
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  return [
    [Math.trunc(units / UNITS_PER_DEGREE), 1],
    [Math.trunc((units % UNITS_PER_DEGREE) / UNITS_PER_MINUTE), 1],
    [units % UNITS_PER_MINUTE, UNITS_PER_SECOND],
  ];
}

/** Returns `jpeg`, which has no EXIF segment, with one that holds the photo's position and time. */
export async function insertExifTags(jpeg: Uint8Array, photo: Photo): Promise<Uint8Array> {
  const { dump, TagValues } = await import('piexif-ts/dist/piexif.js');
  const { ExifIFD, GPSIFD } = TagValues;
  const wallClock = formatWallClock({ isoTime: photo.takenAt, offsetMinutes: photo.takenAtOffsetMinutes });

  const binaryText = dump({
    Exif: {
      [ExifIFD.DateTimeOriginal]: wallClock.replaceAll('-', ':').replace('T', ' '),
      [ExifIFD.OffsetTimeOriginal]: formatUtcOffset(photo.takenAtOffsetMinutes),
    },
    GPS: {
      [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
      [GPSIFD.GPSLatitudeRef]: HEMISPHERE_LETTERS.lat[photo.lat < 0 ? 'negative' : 'positive'],
      [GPSIFD.GPSLatitude]: toDmsRationals(photo.lat),
      [GPSIFD.GPSLongitudeRef]: HEMISPHERE_LETTERS.lon[photo.lon < 0 ? 'negative' : 'positive'],
      [GPSIFD.GPSLongitude]: toDmsRationals(photo.lon),
      [GPSIFD.GPSMapDatum]: 'WGS-84',
    },
  });
  const segmentLength = SEGMENT_LENGTH_BYTES + binaryText.length;
  return concatBytes([
    jpeg.subarray(0, SOI_MARKER_BYTES),
    Uint8Array.of(...APP1_MARKER, segmentLength >> 8, segmentLength & 0xff),
    Uint8Array.from(binaryText, (character) => character.charCodeAt(0)),
    jpeg.subarray(SOI_MARKER_BYTES),
  ]);
}
