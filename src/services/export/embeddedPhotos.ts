import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { getThumbnailPath } from '@/services/storage/storagePaths';
import type { EmbeddedPhoto, ExportRequest, ExportSample } from '@/types/export.types';

import { getPhotoVariant } from './exportFormats';

/** Splits the photos that `request` would embed by whether their files exist. */
export async function findPhotoFiles(
  context: ServiceContext,
  request: ExportRequest,
  samples: ExportSample[],
  signal: AbortSignal,
): Promise<{ existingPhotos: EmbeddedPhoto[]; sampleIdsWithMissingPhotos: string[] }> {
  const variant = getPhotoVariant(request);
  if (variant === null) return { existingPhotos: [], sampleIdsWithMissingPhotos: [] };

  const existingPhotos: EmbeddedPhoto[] = [];
  const incompleteSampleIds = new Set<string>();
  const yieldIfDue = createEventLoopYielder();
  for (const sample of samples) {
    for (const photo of sample.photos) {
      throwIfCancelled(signal);
      const sourcePath = variant === 'thumbnail' ? getThumbnailPath(photo.fileUri) : photo.fileUri;
      const sourceSizeBytes = await context.fileStorage.getFileSize(sourcePath);
      if (sourceSizeBytes) existingPhotos.push({ ...photo, sourcePath, sourceSizeBytes });
      else incompleteSampleIds.add(sample.sampleId);
      await yieldIfDue();
    }
  }
  return { existingPhotos, sampleIdsWithMissingPhotos: [...incompleteSampleIds] };
}
