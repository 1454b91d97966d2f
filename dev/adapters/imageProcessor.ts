import { fitImageSize } from '@/services/photos/imageSize';
import type { FileStorage } from '@/types/fileStorage.types';
import type { ImageProcessor } from '@/types/platform.types';

import { createCanvasContext, encodeJpeg } from '../canvas';
import { writeBlob } from './fileStorage';

export function createImageProcessor(fileStorage: FileStorage): ImageProcessor {
  return {
    async transcodeToJpeg({ sourceUri, outputPath, maxEdgePx, quality }) {
      const response = await fetch(sourceUri);
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(await response.blob());
      const size = fitImageSize({ widthPx: bitmap.width, heightPx: bitmap.height }, maxEdgePx);

      const context = createCanvasContext(size);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, size.widthPx, size.heightPx);
      bitmap.close();

      await writeBlob(fileStorage, outputPath, await encodeJpeg(context, quality));
      return size;
    },
  };
}
