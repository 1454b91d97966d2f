import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile } from '@/services/storage/fileInput';
import { deleteUnusedFile } from '@/services/storage/unusedFile';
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

export async function deleteSiteMap(context: ServiceContext, { id, fileUri }: SiteMap): Promise<void> {
  await context.commitChanges({ remove: { siteMaps: [id] } });
  await deleteUnusedFile(context.fileStorage, fileUri);
}
