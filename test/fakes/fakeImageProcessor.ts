import { fitImageSize } from '@/services/photos/imageSize';

/** A valid 8 × 6 px JPEG with no EXIF segment. */
export const TINY_JPEG = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIgBJF//2Q==',
    'base64',
  ),
);

/** Writes TINY_JPEG for every request and reports `sourceSize` fitted to the request. */
export function createFakeImageProcessor(fileStorage) {
  const imageProcessor = {
    sourceSize: { widthPx: 4000, heightPx: 3000 },
    async transcodeToJpeg({ outputPath, maxEdgePx }) {
      const writer = await fileStorage.openWriter(outputPath);
      await writer.write(TINY_JPEG);
      await writer.close();
      return fitImageSize(imageProcessor.sourceSize, maxEdgePx);
    },
  };
  return imageProcessor;
}
