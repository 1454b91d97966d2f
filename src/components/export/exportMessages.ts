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
  return `Photos are missing from ${formatShortList(sampleIds)}. They are no longer on this phone, so this file was made without them.`;
}
