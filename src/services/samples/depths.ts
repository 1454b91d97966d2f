import type { ServiceContext } from '@/services/serviceContext';
import type { DepthInterval, DepthUnit, Sample } from '@/types/sample.types';
import type { ParseResult } from '@/types/validation.types';
import { parseNumber } from '@/utils/numberParser';

const METRES_PER_UNIT: Record<DepthUnit, number> = { m: 1, ft: 0.3048 };
const MAX_DEPTH = 50_000;
// Converted depths are rounded to three decimals, so touching intervals can differ by this much.
const OVERLAP_TOLERANCE_M = 0.001;

/** An empty field is no depth. The form's own unit may follow the number. */
export function parseDepth(text: string, unit: DepthUnit): ParseResult<number | null> {
  if (text.trim() === '') return { value: null };
  if (/^\s*[-−]\s*[\d.,]*[1-9]/.test(text)) return { error: 'A depth cannot be negative' };
  const numberText = text.replace(new RegExp(`(?<=\\d)\\s*${unit}\\s*$`, 'i'), '');
  return parseNumber(numberText, { name: 'Depth', min: 0, max: MAX_DEPTH });
}

/** "0.5–1.5 m"; null when the sample has no depth. */
export function formatDepthInterval({ depthFrom, depthTo, depthUnit }: DepthInterval): string | null {
  if (depthFrom === null) return depthTo === null ? null : `to ${depthTo} ${depthUnit}`;
  if (depthTo === null) return `from ${depthFrom} ${depthUnit}`;
  return depthFrom === depthTo ? `${depthFrom} ${depthUnit}` : `${depthFrom}–${depthTo} ${depthUnit}`;
}

/** An interval with one end is a point. */
function getRangeM({ depthFrom, depthTo, depthUnit }: DepthInterval): { top: number; bottom: number } | null {
  const [top, bottom] = [depthFrom ?? depthTo, depthTo ?? depthFrom];
  if (top === null || bottom === null || depthUnit === null) return null;
  return { top: top * METRES_PER_UNIT[depthUnit], bottom: bottom * METRES_PER_UNIT[depthUnit] };
}

/** Intervals that only touch do not overlap. */
export function doIntervalsOverlap(first: DepthInterval, second: DepthInterval): boolean {
  const [a, b] = [getRangeM(first), getRangeM(second)];
  return (
    a !== null &&
    b !== null &&
    a.top < b.bottom - OVERLAP_TOLERANCE_M &&
    b.top < a.bottom - OVERLAP_TOLERANCE_M
  );
}

/** The deepest "to" of `intervals`, in `unit`. */
export function getDeepestTo(intervals: DepthInterval[], unit: DepthUnit): number | null {
  const depths = intervals.flatMap(({ depthTo, depthUnit }) => {
    if (depthTo === null || depthUnit === null) return [];
    return depthUnit === unit
      ? depthTo
      : Number(((depthTo * METRES_PER_UNIT[depthUnit]) / METRES_PER_UNIT[unit]).toFixed(3));
  });
  return depths.length > 0 ? Math.max(...depths) : null;
}

export async function listPrimariesAtLocation(
  { repository }: ServiceContext,
  projectId: string,
  locationId: string,
): Promise<Sample[]> {
  const samples = await repository.listSampleLog({ projectId, locationId });
  return samples.filter((sample) => sample.qcRole === 'primary');
}
