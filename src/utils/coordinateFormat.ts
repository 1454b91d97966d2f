import type { CoordinateAxis, Coordinates, UtmCoordinates } from '@/types/geo.types';
import type { CoordinateFormat } from '@/types/settings.types';

import { convertToUtm } from './utm';

const CENTISECONDS_PER_MINUTE = 6_000;
const CENTISECONDS_PER_DEGREE = 360_000;

export const HEMISPHERE_LETTERS = {
  lat: { positive: 'N', negative: 'S' },
  lon: { positive: 'E', negative: 'W' },
} as const;

/** Six decimals with an ASCII minus, for files and input fields. Never "-0.000000". */
export function formatDecimalDegrees(degrees: number): string {
  const text = degrees.toFixed(6);
  return text === '-0.000000' ? '0.000000' : text;
}

/** Rounds to centiseconds before splitting, so that 59.999 seconds carry into the minutes. */
export function formatDms(degrees: number, axis: CoordinateAxis): string {
  const totalCentiseconds = Math.round(Math.abs(degrees) * CENTISECONDS_PER_DEGREE);
  const wholeDegrees = Math.trunc(totalCentiseconds / CENTISECONDS_PER_DEGREE);
  const minutes = Math.trunc((totalCentiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE);
  const seconds = (totalCentiseconds % CENTISECONDS_PER_MINUTE) / 100;
  const hemisphere = HEMISPHERE_LETTERS[axis][degrees < 0 && totalCentiseconds > 0 ? 'negative' : 'positive'];
  return `${wholeDegrees}°${String(minutes).padStart(2, '0')}'${seconds.toFixed(2).padStart(5, '0')}"${hemisphere}`;
}

/** Replaces the ASCII hyphen with U+2212, which is legible in sunlight. For screens only. */
function toDisplayMinus(numberText: string): string {
  return numberText.replace('-', '−');
}

interface CoordinatePart {
  label: string;
  text: string;
  /** Where the label is not shown; defaults to `text`. */
  inlineText?: string;
}

function getUtmParts({ zone, hemisphere, easting, northing }: UtmCoordinates): CoordinatePart[] {
  const [eastingText, northingText] = [easting.toFixed(0), northing.toFixed(0)];
  return [
    { label: 'Zone', text: `${zone} ${hemisphere}` },
    { label: 'Easting', text: eastingText, inlineText: `${eastingText} E` },
    { label: 'Northing', text: northingText, inlineText: `${northingText} N` },
  ];
}

/** The labelled components of a position, for screens. Near the poles, where UTM is undefined, they are decimal degrees. */
export function getCoordinateParts(coordinates: Coordinates, format: CoordinateFormat): CoordinatePart[] {
  const utm = format === 'utm' ? convertToUtm(coordinates) : null;
  if (utm) return getUtmParts(utm);
  const formatAxis = (axis: CoordinateAxis): string =>
    format === 'dms'
      ? formatDms(coordinates[axis], axis)
      : toDisplayMinus(formatDecimalDegrees(coordinates[axis]));
  return [
    { label: 'Latitude', text: formatAxis('lat') },
    { label: 'Longitude', text: formatAxis('lon') },
  ];
}

/** A position on one line, for screens. */
export function formatCoordinates(
  coordinates: Coordinates,
  format: CoordinateFormat,
  separator = ', ',
): string {
  return getCoordinateParts(coordinates, format)
    .map((part) => part.inlineText ?? part.text)
    .join(separator);
}

export function formatAltitude(altitudeM: number): string {
  return `${toDisplayMinus(String(Math.round(altitudeM)))} m`;
}
