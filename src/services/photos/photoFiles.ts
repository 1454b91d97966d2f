import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { detectFullStorage } from '@/services/storage/storageErrors';
import { getPhotoPath, getThumbnailPath, listPhotoFilePaths } from '@/services/storage/storagePaths';
import { deleteUnusedFile } from '@/services/storage/unusedFile';
import type { Photo, PickedPhoto } from '@/types/photo.types';
import type { FormPhoto } from '@/types/sampleForm.types';
import type { PhotoQuality } from '@/types/settings.types';
import { getDeviceOffsetMinutes } from '@/utils/localTime';

import { readExifCoordinates, readExifTime } from './exifReader';

export const MAX_PHOTOS_PER_SAMPLE = 20;

const PHOTO_ENCODINGS = {
  high: { maxEdgePx: null, quality: 0.92 },
  compressed: { maxEdgePx: 1920, quality: 0.8 },
};
const THUMBNAIL_ENCODING = { maxEdgePx: 480, quality: 0.7 };

/** Deletes photos and their thumbnails once no row refers to them. */
export async function deletePhotoFiles({ fileStorage }: ServiceContext, photoPaths: string[]): Promise<void> {
  const yieldIfDue = createEventLoopYielder();
  for (const path of photoPaths.flatMap(listPhotoFilePaths)) {
    await yieldIfDue();
    await deleteUnusedFile(fileStorage, path);
  }
}

/** Splits `photos` by whether their files exist and are not empty. */
export async function partitionPhotosByFile(
  { fileStorage }: ServiceContext,
  photos: Photo[],
  signal?: AbortSignal,
): Promise<{ intactPhotos: Photo[]; photosWithoutFiles: Photo[] }> {
  const yieldIfDue = createEventLoopYielder();
  const intactPhotos: Photo[] = [];
  const photosWithoutFiles: Photo[] = [];
  for (const photo of photos) {
    if (signal) throwIfCancelled(signal);
    if (await fileStorage.getFileSize(photo.fileUri)) intactPhotos.push(photo);
    else photosWithoutFiles.push(photo);
    await yieldIfDue();
  }
  return { intactPhotos, photosWithoutFiles };
}

export async function writeThumbnail(context: ServiceContext, photoPath: string): Promise<void> {
  await context.imageProcessor.transcodeToJpeg({
    sourceUri: context.fileStorage.resolveUri(photoPath),
    outputPath: getThumbnailPath(photoPath),
    ...THUMBNAIL_ENCODING,
  });
}

/** Copies a picked photo into private storage with its thumbnail. Leaves no file behind when it fails. */
export async function importPhoto(
  context: ServiceContext,
  pickedPhoto: PickedPhoto,
  photoQuality: PhotoQuality,
): Promise<FormPhoto> {
  const id = context.device.generateUuid();
  const fileUri = getPhotoPath(id);
  const exif = pickedPhoto.exif ?? {};
  const coordinates = readExifCoordinates(exif);
  const now = new Date();
  const time = readExifTime(exif) ?? {
    takenAt: now.toISOString(),
    takenAtOffsetMinutes: getDeviceOffsetMinutes(now),
  };

  try {
    return await detectFullStorage(context.fileStorage, async () => {
      const { widthPx, heightPx } = await context.imageProcessor.transcodeToJpeg({
        sourceUri: pickedPhoto.uri,
        outputPath: fileUri,
        ...PHOTO_ENCODINGS[photoQuality],
      });
      await writeThumbnail(context, fileUri);
      const sizeBytes = await context.fileStorage.getFileSize(fileUri);
      if (sizeBytes === null) throw new Error(`transcodeToJpeg wrote no file at ${fileUri}`);
      const isPositionInherited = coordinates === null;
      return {
        id,
        fileUri,
        sizeBytes,
        widthPx,
        heightPx,
        coordinates,
        isPositionInherited,
        caption: '',
        ...time,
      };
    });
  } catch (error) {
    await deletePhotoFiles(context, [fileUri]);
    throw error;
  }
}
