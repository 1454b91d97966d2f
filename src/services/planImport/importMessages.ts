import { formatCount, formatInteger } from '@/utils/text';

import type { SkippedCounts } from './planImport.types';

/** Up to two sentences: the features that are not points, and the links. */
export function describeSkippedFeatures(skippedCounts: SkippedCounts | undefined): string[] {
  if (!skippedCounts) return [];
  const { line, polygon, empty, link } = skippedCounts;
  const kinds = [
    line > 0 && formatCount(line, 'line'),
    polygon > 0 && formatCount(polygon, 'polygon'),
    empty > 0 && `${formatInteger(empty)} with no position`,
  ].filter(Boolean);
  const sentences: string[] = [];
  if (kinds.length > 0)
    sentences.push(`${formatCount(line + polygon + empty, 'other feature')} skipped: ${kinds.join(', ')}.`);
  if (link > 0) sentences.push(`${formatCount(link, 'link')} to other files not opened.`);
  return sentences;
}
