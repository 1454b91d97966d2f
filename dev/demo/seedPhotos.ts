import { fitImageSize } from '@/services/photos/imageSize';
import { getPhotoPath, getThumbnailPath } from '@/services/storage/storagePaths';
import type { ImageSize, Photo } from '@/types/photo.types';

import type { BlobStore } from '../adapters/blobStore';
import type { DemoSample } from './buildProject';
import { getTextureSeed, type MaterialName, renderTexture } from './texture';

const PHOTO_SIZE: ImageSize = { widthPx: 960, heightPx: 720 };
const THUMBNAIL_SIZE = fitImageSize(PHOTO_SIZE, 480);

/** Photo and thumbnail JPEGs, rendered once per material. */
const jpegCache = new Map<MaterialName, [Blob, Blob]>();

async function getJpegs(materialName: MaterialName): Promise<[Blob, Blob]> {
  const seed = getTextureSeed(materialName);
  const jpegs =
    jpegCache.get(materialName) ??
    (await Promise.all([renderTexture(seed, PHOTO_SIZE), renderTexture(seed, THUMBNAIL_SIZE)]));
  jpegCache.set(materialName, jpegs);
  return jpegs;
}

/** Stores the photo and thumbnail files of `demoSamples`, and returns their unsaved records. */
export async function seedPhotoFiles(demoSamples: DemoSample[], blobStore: BlobStore): Promise<Photo[]> {
  const photos: Photo[] = [];
  const blobsByPath: Record<string, Blob> = {};
  for (const { sample, photoMaterials } of demoSamples) {
    for (const [sortIndex, materialName] of photoMaterials.entries()) {
      const [photoJpeg, thumbnailJpeg] = await getJpegs(materialName);
      const id = crypto.randomUUID();
      const fileUri = getPhotoPath(id);
      blobsByPath[fileUri] = photoJpeg;
      blobsByPath[getThumbnailPath(fileUri)] = thumbnailJpeg;
      photos.push({
        ...PHOTO_SIZE,
        id,
        sampleId: sample.id,
        fileUri,
        sizeBytes: photoJpeg.size,
        lat: sample.lat,
        lon: sample.lon,
        isPositionInherited: true,
        takenAt: sample.capturedAt,
        takenAtOffsetMinutes: sample.capturedAtOffsetMinutes,
        caption: sortIndex === 0 ? 'In place, before sampling' : null,
        sortIndex,
      });
    }
  }
  await blobStore.putBlobs(blobsByPath);
  return photos;
}
