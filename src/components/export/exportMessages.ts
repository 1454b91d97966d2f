import type { ExportProgress } from '@/types/export.types';
import { formatInteger, formatShortList } from '@/utils/text';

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
  return `Photos that are no longer on this phone were left out of ${formatShortList(sampleIds)}.`;
}
