import type { Hemisphere } from '@/types/geo.types';
import type { ParseResult } from '@/types/validation.types';
import { parseInteger, parseNumber } from '@/utils/numberParser';

export const HEMISPHERE_LABELS: Record<Hemisphere, string> = { north: 'North', south: 'South' };

// From the equator to 84° N, and from 80° S to the equator.
const NORTHING_RANGES = { north: { min: 0, max: 9_330_000 }, south: { min: 1_110_000, max: 10_000_000 } };

export function parseUtmZone(text: string): ParseResult<number> {
  // In "18S" the S is a latitude band north of the equator, and people also write it for south.
  if (/^\s*\d+\s*[a-z]/i.test(text))
    return { error: 'Type the zone number alone, then choose the hemisphere' };
  return parseInteger(text, { name: 'Zone', min: 1, max: 60 });
}

export function parseEasting(text: string): ParseResult<number> {
  return parseNumber(text.replace(/\s*m?\s*E?\s*$/i, ''), { name: 'Easting', min: 100_000, max: 900_000 });
}

export function parseNorthing(text: string, hemisphere: Hemisphere | null): ParseResult<number> {
  const range = hemisphere ? NORTHING_RANGES[hemisphere] : { min: 0, max: NORTHING_RANGES.south.max };
  return parseNumber(text.replace(/\s*m?\s*N?\s*$/i, ''), { name: 'Northing', ...range });
}
