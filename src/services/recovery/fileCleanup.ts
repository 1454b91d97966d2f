import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { listDrafts } from '@/services/drafts/drafts';
import type { ServiceContext } from '@/services/serviceContext';
import {
  EXPORT_DIRECTORY,
  PHOTO_DIRECTORY,
  RECOVERED_DIRECTORY,
  SITE_MAP_DIRECTORY,
  TEMPORARY_DIRECTORY,
  getFileName,
  isThumbnailPath,
  listPhotoFilePaths,
} from '@/services/storage/storagePaths';

const CLEANED_DIRECTORIES = [TEMPORARY_DIRECTORY, EXPORT_DIRECTORY, PHOTO_DIRECTORY, SITE_MAP_DIRECTORY];

async function listReferencedPaths(context: ServiceContext): Promise<Set<string | null>> {
  const draftPhotoPaths = (await listDrafts(context)).flatMap(({ form }) => form.importedPhotoPaths);
  const photoPaths = [...(await context.repository.listPhotoPaths()), ...draftPhotoPaths];
  const exportPaths = (await context.repository.listRecords('exportJobs')).map((job) => job.fileUri);
  const siteMapPaths = (await context.repository.listRecords('siteMaps')).map((siteMap) => siteMap.fileUri);
  return new Set([...photoPaths.flatMap(listPhotoFilePaths), ...exportPaths, ...siteMapPaths]);
}

/**
 * Deletes the files from before this launch that no row or draft refers to. A new database refers to nothing,
 * so until it owns the photo directory, photos are moved to the recovered directory instead.
 */
export async function removeUnusedFiles(context: ServiceContext, launchTimeMs: number): Promise<void> {
  const { fileStorage, repository } = context;
  const paths = (
    await Promise.all(CLEANED_DIRECTORIES.map((directory) => fileStorage.listFiles(directory)))
  ).flat();

  await context.runExclusive(async () => {
    const { ownsPhotoDirectory = false } = await repository.getSettings();
    const referencedPaths = await listReferencedPaths(context);
    const yieldIfDue = createEventLoopYielder();
    for (const path of paths.filter((candidate) => !referencedPaths.has(candidate))) {
      await yieldIfDue();
      const modifiedAtMs = await fileStorage.getModifiedTime(path);
      if (modifiedAtMs === null) continue;
      const isPhoto = path.startsWith(`${PHOTO_DIRECTORY}/`) && !isThumbnailPath(path);
      // The age is not checked here: after a clock change, an old photo can look newer than this launch.
      if (isPhoto && !ownsPhotoDirectory)
        await fileStorage.moveFile(path, `${RECOVERED_DIRECTORY}/${getFileName(path)}`);
      else if (modifiedAtMs < launchTimeMs) await fileStorage.deleteFile(path);
    }
    if (!ownsPhotoDirectory) await context.commitChanges({ settings: { ownsPhotoDirectory: true } });
  });
}
