import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile } from '@/services/storage/fileInput';
import type { FileStorage } from '@/types/fileStorage.types';
import type { SiteMap } from '@/types/siteMap.types';
import { logError } from '@/utils/errors';

import { readTileFileFormat } from './tileFileFormat';

export interface SiteMapEntry extends SiteMap {
  isFileIntact: boolean;
}

/** False when the file is missing, unreadable, or differs in size or format from the one that was imported. */
export async function isSiteMapFileIntact(
  { fileStorage }: ServiceContext,
  { fileUri, sizeBytes, format }: SiteMap,
): Promise<boolean> {
  try {
    if ((await fileStorage.getFileSize(fileUri)) !== sizeBytes) return false;
    return (await readFromFile(fileStorage, fileUri, readTileFileFormat)) === format;
  } catch (error) {
    logError(`isSiteMapFileIntact(${fileUri})`, error);
    return false;
  }
}

/** Newest first. */
export async function listSiteMaps(context: ServiceContext): Promise<SiteMapEntry[]> {
  const siteMaps = await context.repository.listRecords('siteMaps');
  siteMaps.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  return Promise.all(
    siteMaps.map(async (siteMap) => ({
      ...siteMap,
      isFileIntact: await isSiteMapFileIntact(context, siteMap),
    })),
  );
}

/** For a file that no row refers to. A failure is only logged, because the clean-up at the next launch retries. */
export async function discardSiteMapFile(fileStorage: FileStorage, path: string): Promise<void> {
  await fileStorage.deleteFile(path).catch((error: unknown) => logError(`deleteFile(${path})`, error));
}

export async function deleteSiteMap(context: ServiceContext, { id, fileUri }: SiteMap): Promise<void> {
  await context.commitChanges({ remove: { siteMaps: [id] } });
  await discardSiteMapFile(context.fileStorage, fileUri);
}
