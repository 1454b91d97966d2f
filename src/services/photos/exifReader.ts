import type { CoordinateAxis, Coordinates } from '@/types/geo.types';
import type { ExifTags, Photo } from '@/types/photo.types';
import { HEMISPHERE_LETTERS } from '@/utils/coordinateFormat';
import { MAX_OFFSET_MINUTES, fromWallClockDate, getDeviceOffsetMinutes } from '@/utils/localTime';

const COORDINATE_TAGS = { lat: 'GPSLatitude', lon: 'GPSLongitude' };

/** Android's values are signed and iOS's are magnitudes, so the Ref tag decides the sign where present. */
function readCoordinate(exif: ExifTags, axis: CoordinateAxis): number {
  const value = exif[COORDINATE_TAGS[axis]];
  if (typeof value !== 'number') return NaN;
  const reference = exif[`${COORDINATE_TAGS[axis]}Ref`];
  if (reference === HEMISPHERE_LETTERS[axis].negative) return -Math.abs(value);
  return reference === HEMISPHERE_LETTERS[axis].positive ? Math.abs(value) : value;
}

/** Null for missing or out-of-range tags, and for 0, 0, which cameras write when they have no fix. */
export function readExifCoordinates(exif: ExifTags): Coordinates | null {
  const lat = readCoordinate(exif, 'lat');
  const lon = readCoordinate(exif, 'lon');
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function readOffsetMinutes(exif: ExifTags): number | null {
  const match = /^([+-])(\d\d):(\d\d)/.exec(String(exif.OffsetTimeOriginal));
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  if (minutes > MAX_OFFSET_MINUTES) return null;
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** DateTimeOriginal at its own offset, or at the device's offset for that date. Null when it is missing or invalid. */
export function readExifTime(exif: ExifTags): Pick<Photo, 'takenAt' | 'takenAtOffsetMinutes'> | null {
  const match = /^((?:19|20)\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(exif.DateTimeOriginal));
  if (!match) return null;
  const wallClockText = `${match[1]}-${match[2]}-${match[3]}T${match[4]}`;
  const wallClockDate = new Date(`${wallClockText}Z`);
  if (Number.isNaN(wallClockDate.getTime())) return null;
  const offsetMinutes = readOffsetMinutes(exif) ?? getDeviceOffsetMinutes(new Date(wallClockText));
  return { takenAt: fromWallClockDate(wallClockDate, offsetMinutes), takenAtOffsetMinutes: offsetMinutes };
}
