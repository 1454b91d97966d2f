import { encodeBase64 } from '@/services/archive/bytes';
import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ServiceContext } from '@/services/serviceContext';
import { getTemporaryPath } from '@/services/storage/storagePaths';
import type { ExportTask } from '@/types/export.types';
import { UserFacingError } from '@/utils/errors';

export const PDF_TOO_LARGE_MESSAGE = 'This report is too large for one PDF. Choose fewer dates.';

const REDUCED_EDGES_PX = [400, 340, 280, 240, 200, 160, 128, 96, 64];
const REDUCED_QUALITY = 0.6;

type ThumbnailShrinker = (sourcePath: string, maxBytes: number) => Promise<Uint8Array>;

/** The most bytes whose padded base64 has at most `characterCount` characters. */
function getBase64Capacity(characterCount: number): number {
  return Math.floor(characterCount / 4) * 3;
}

async function readReducedJpeg(
  { device, fileStorage, imageProcessor }: ServiceContext,
  sourcePath: string,
  maxEdgePx: number,
): Promise<Uint8Array> {
  const outputPath = getTemporaryPath(`${device.generateUuid()}.jpg`);
  try {
    const sourceUri = fileStorage.resolveUri(sourcePath);
    await imageProcessor.transcodeToJpeg({ sourceUri, outputPath, maxEdgePx, quality: REDUCED_QUALITY });
    return await fileStorage.readFile(outputPath);
  } finally {
    await fileStorage.deleteFile(outputPath);
  }
}

/** Each call starts at the edge that the previous call ended on, so most thumbnails are transcoded once. */
function createThumbnailShrinker(context: ServiceContext): ThumbnailShrinker {
  let firstEdgeIndex = 0;
  return async (sourcePath, maxBytes) => {
    for (const maxEdgePx of REDUCED_EDGES_PX.slice(firstEdgeIndex)) {
      const jpeg = await readReducedJpeg(context, sourcePath, maxEdgePx);
      if (jpeg.length <= maxBytes) return jpeg;
      firstEdgeIndex += 1;
    }
    throw new UserFacingError(PDF_TOO_LARGE_MESSAGE);
  };
}

/**
 * Base64 JPEGs by `Photo.id`, of at most `budgetBytes` together. Each thumbnail may use an equal share of the
 * remaining budget. The smallest go first, so none is transcoded when the stored files fit.
 */
export async function encodeThumbnails(
  context: ServiceContext,
  task: ExportTask,
  budgetBytes: number,
): Promise<Map<string, string>> {
  const photos = [...task.embeddedPhotos.values()]
    .flat()
    .sort((first, second) => first.sourceSizeBytes - second.sourceSizeBytes);
  const shrinkThumbnail = createThumbnailShrinker(context);
  const yieldIfDue = createEventLoopYielder();
  const images = new Map<string, string>();
  let remainingBytes = budgetBytes;
  for (const { id, sourcePath, sourceSizeBytes } of photos) {
    const maxBytes = getBase64Capacity(remainingBytes / (photos.length - images.size));
    const jpeg =
      sourceSizeBytes <= maxBytes
        ? await context.fileStorage.readFile(sourcePath)
        : await shrinkThumbnail(sourcePath, maxBytes);
    const base64 = encodeBase64(jpeg);
    images.set(id, base64);
    remainingBytes -= base64.length;
    task.onProgress({ stage: 'photos', completedCount: images.size, totalCount: photos.length });
    await yieldIfDue();
  }
  return images;
}
