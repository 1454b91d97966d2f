import { writeArchiveParts, type ArchiveFile } from '@/services/archive/archiveParts';
import type { JobControl } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { RECOVERED_DIRECTORY, getFileName } from '@/services/storage/storagePaths';

export function listRecoveredPhotos({ fileStorage }: ServiceContext): Promise<string[]> {
  return fileStorage.listFiles(RECOVERED_DIRECTORY);
}

export async function archiveRecoveredPhotos(
  context: ServiceContext,
  control: JobControl,
): Promise<ArchiveFile[]> {
  const paths = await listRecoveredPhotos(context);
  const photos = await Promise.all(
    paths.map(async (path) => ({ path, sizeBytes: (await context.fileStorage.getFileSize(path)) ?? 0 })),
  );
  return writeArchiveParts(context, control, {
    fileStem: 'Lithopin_recovered-photos',
    items: photos,
    getSizeBytes: (photo) => photo.sizeBytes,
    buildEntries: (partPhotos) =>
      partPhotos.map(({ path, sizeBytes }) => ({
        name: getFileName(path),
        maxSizeBytes: sizeBytes,
        readBytes: () => context.fileStorage.readFile(path),
      })),
  });
}

export function deleteRecoveredPhotos({ fileStorage }: ServiceContext): Promise<void> {
  return fileStorage.deleteDirectory(RECOVERED_DIRECTORY);
}
