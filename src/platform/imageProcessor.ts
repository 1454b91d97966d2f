import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';

import { fitImageSize } from '@/services/photos/imageSize';
import type { ImageSize } from '@/types/photo.types';
import type { ImageProcessor } from '@/types/platform.types';

import { moveToDocumentPath } from './documentPaths';

/** The size after the EXIF orientation is applied. The context keeps the decoded bitmap for the next render. */
async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { widthPx: image.width, heightPx: image.height };
  image.release();
  return size;
}

async function saveJpegToCache(context: ImageManipulatorContext, quality: number): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image.release();
  }
}

export const imageProcessor: ImageProcessor = {
  async transcodeToJpeg({ sourceUri, outputPath, maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const sourceSize = await measureImage(context);
      const targetSize = fitImageSize(sourceSize, maxEdgePx);
      if (targetSize.widthPx !== sourceSize.widthPx || targetSize.heightPx !== sourceSize.heightPx) {
        // Given one edge, Android truncates the other, possibly to 0, and iOS leaves it fractional.
        context.resize({ width: targetSize.widthPx, height: targetSize.heightPx });
      }
      const jpeg = await saveJpegToCache(context, quality);
      await moveToDocumentPath(jpeg.uri, outputPath);
      return { widthPx: jpeg.width, heightPx: jpeg.height };
    } finally {
      context.release();
    }
  },
};
