import type { CoordinateAxis } from '@/types/geo.types';
import type { ParseResult } from '@/types/validation.types';
import { HEMISPHERE_LETTERS } from '@/utils/coordinateFormat';

const AXES = {
  lat: { name: 'Latitude', limit: 90, example: '−33.5 or 33°30\'00"S' },
  lon: { name: 'Longitude', limit: 180, example: '151.2 or 151°12\'00"E' },
};

const NUMBER = String.raw`\d+(?:[.,]\d*)?|[.,]\d+`;
const DEGREES = String.raw`(${NUMBER})(?:\s*[°:]\s*|\s+|(?=[NSEW]?$))`;
const MINUTES = String.raw`(${NUMBER})(?:\s*[':]\s*|\s+|(?=[NSEW]?$))`;
const SECONDS = String.raw`(${NUMBER})\s*"?\s*`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW])?\s*([+-])?\s*${DEGREES}(?:${MINUTES}(?:${SECONDS})?)?([NSEW])?$`,
);

interface Angle {
  sign: string | undefined;
  letter: string | undefined;
  /** Degrees, then minutes and seconds where present. */
  components: number[];
}

/** Replaces the look-alike characters that keyboards, word processors and web pages produce. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .trim()
    .toUpperCase();
}

function matchAngle(normalizedText: string): Angle | null {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, leadingLetter, sign, degrees, minutes, seconds, trailingLetter] = match;
  const componentTexts = [degrees, minutes, seconds].filter((text) => text !== undefined);
  const hasInnerFraction = componentTexts.slice(0, -1).some((text) => /[.,]/.test(text));
  if (hasInnerFraction || (leadingLetter && trailingLetter)) return null;
  return {
    sign,
    letter: leadingLetter ?? trailingLetter,
    components: componentTexts.map((text) => Number(text.replace(',', '.'))),
  };
}

function checkCoordinateRange(degrees: number, axis: CoordinateAxis): ParseResult<number> {
  const { name, limit } = AXES[axis];
  return Math.abs(degrees) <= limit
    ? { value: degrees }
    : { error: `${name} must be between −${limit} and ${limit}` };
}

/** Reads decimal degrees, degrees and minutes, or DMS, with a sign or a hemisphere letter. */
export function parseCoordinate(text: string, axis: CoordinateAxis): ParseResult<number> {
  const { name, example } = AXES[axis];
  const normalizedText = normalizeSymbols(text);
  if (normalizedText === '') return { error: `${name} is missing` };
  const angle = matchAngle(normalizedText);
  if (!angle) return { error: `${name} must be a number, such as ${example}` };

  const { sign, letter } = angle;
  const { positive, negative } = HEMISPHERE_LETTERS[axis];
  const [degrees = 0, minutes = 0, seconds = 0] = angle.components;
  if (letter && letter !== positive && letter !== negative) {
    return { error: `${name} takes ${positive} or ${negative}, not ${letter}` };
  }
  if ((sign === '-' && letter === positive) || (sign === '+' && letter === negative)) {
    return { error: `${name} has a ${sign === '-' ? 'minus' : 'plus'} sign and ${letter}. Keep only one` };
  }
  if (minutes >= 60) return { error: `${name} minutes must be less than 60` };
  if (seconds >= 60) return { error: `${name} seconds must be less than 60` };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return checkCoordinateRange(sign === '-' || letter === negative ? 0 - magnitude : magnitude, axis);
}

/** Splits text that holds both coordinates. Null when it holds one, or can be split in more than one way. */
export function splitCoordinatePair(text: string): Record<CoordinateAxis, string> | null {
  const pairText = normalizeSymbols(text).replace(/^\(|\)$/g, '');
  if (matchAngle(pairText)) return null;

  const splits = [...pairText.matchAll(/\s*[,;/]\s*|\s+/g)].flatMap((separator) => {
    const first = pairText.slice(0, separator.index);
    const second = pairText.slice(separator.index + separator[0].length);
    const [firstAngle, secondAngle] = [matchAngle(first), matchAngle(second)];
    if (!firstAngle || !secondAngle || Boolean(firstAngle.letter) !== Boolean(secondAngle.letter)) return [];
    const isLongitudeFirst = firstAngle.letter === 'E' || firstAngle.letter === 'W';
    return [isLongitudeFirst ? { lat: second, lon: first } : { lat: first, lon: second }];
  });
  return splits.length === 1 ? (splits[0] ?? null) : null;
}
