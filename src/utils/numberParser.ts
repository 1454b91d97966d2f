import type { ParseResult } from '@/types/validation.types';

import { formatInteger } from './text';

interface NumberRange {
  /** Starts each error message. */
  name: string;
  min: number;
  max: number;
}

/** The values that `text` can mean: with one decimal point or comma, then with thousands separators. */
function listReadings(text: string): number[] {
  const readings: number[] = [];
  if (/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) readings.push(Number(text.replace(',', '.')));
  const grouped = /^([+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (grouped?.[1]) readings.push(Number(`${grouped[1].replace(/[.,' ]/g, '')}.${grouped[3] ?? 0}`));
  return readings;
}

/** Reads a number as people type it. "1,250" is refused when both 1.25 and 1250 are in range; "1.250" is 1.25. */
export function parseNumber(text: string, { name, min, max }: NumberRange): ParseResult<number> {
  const cleanedText = text.trim().replace(/\s/g, ' ').replace('−', '-');
  if (cleanedText === '') return { error: `${name} is missing` };
  const readings = listReadings(cleanedText);
  if (readings.length === 0) return { error: `${name} must be a number` };
  const [value, otherValue] = readings.filter((reading) => reading >= min && reading <= max);
  if (value === undefined)
    return { error: `${name} must be between ${formatInteger(min)} and ${formatInteger(max)}` };
  if (otherValue !== undefined && cleanedText.includes(',')) {
    return { error: `${name} could be ${value} or ${otherValue}. Type one of those` };
  }
  // Adding 0 turns −0 into 0.
  return { value: value + 0 };
}

export function parseInteger(text: string, range: NumberRange): ParseResult<number> {
  const result = parseNumber(text, range);
  return result.value === undefined || Number.isInteger(result.value)
    ? result
    : { error: `${range.name} must be a whole number` };
}
