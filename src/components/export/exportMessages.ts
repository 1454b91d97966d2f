import type { ExportProgress } from '@/types/export.types';
import { formatInteger } from '@/utils/text';

const MAX_LISTED_SAMPLE_COUNT = 8;

export function getProgressLabel(progress: ExportProgress): string {
  switch (progress.stage) {
    case 'preparing':
      return 'Preparing…';
    case 'finishing':
      return 'Finishing the file…';
    default: {
      const noun = progress.stage === 'photos' ? 'photo' : 'sample';
      return `Adding ${noun} ${formatInteger(progress.completedCount)} of ${formatInteger(progress.totalCount)}`;
    }
  }
}

export function getMissingPhotosMessage(sampleIds: string[]): string {
  const listedIds = sampleIds.slice(0, MAX_LISTED_SAMPLE_COUNT).join(', ');
  const unlistedCount = sampleIds.length - MAX_LISTED_SAMPLE_COUNT;
  const remainder = unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '';
  return `Photos that are no longer on this phone were left out of ${listedIds}${remainder}.`;
}
