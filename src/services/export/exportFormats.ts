import type { ServiceContext } from '@/services/serviceContext';
import { getThumbnailPath } from '@/services/storage/storagePaths';
import type { ExportFormat, ExportTask } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';

import { writeKmz } from './kmzWriter';
import { writePdf } from './pdfWriter';
import { writeXlsx } from './xlsxWriter';

interface FormatDefinition {
  label: string;
  mimeType: string;
  /** The stored file that the format embeds for a photo; null for a format that embeds none. */
  getPhotoSourcePath: ((photo: Photo) => string) | null;
  writeFile(context: ServiceContext, task: ExportTask): Promise<void>;
}

export const FORMAT_DEFINITIONS: Record<ExportFormat, FormatDefinition> = {
  kmz: {
    label: 'KMZ',
    mimeType: 'application/vnd.google-earth.kmz',
    getPhotoSourcePath: (photo) => photo.fileUri,
    writeFile: writeKmz,
  },
  pdf: {
    label: 'PDF',
    mimeType: 'application/pdf',
    getPhotoSourcePath: (photo) => getThumbnailPath(photo.fileUri),
    writeFile: writePdf,
  },
  xlsx: {
    label: 'Excel',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    getPhotoSourcePath: null,
    writeFile: writeXlsx,
  },
};
