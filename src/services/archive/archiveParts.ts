import { throwIfCancelled, type JobControl } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { detectFullStorage, requireFreeSpace } from '@/services/storage/storageErrors';
import { getTemporaryPath } from '@/services/storage/storagePaths';

import { writeZipArchive, type ZipEntry } from './zipWriter';

export const ZIP_MIME_TYPE = 'application/zip';

const MAX_PART_BYTES = 2_000_000_000;
// Each set of parts replaces the one before, so that old copies do not fill the phone.
const OUTPUT_DIRECTORY = getTemporaryPath('archives');

export interface ArchiveFile {
  path: string;
  sizeBytes: number;
}

interface ArchiveContents<Item> {
  fileStem: string;
  /** An item is never split between parts. */
  items: Item[];
  getSizeBytes(item: Item): number;
  buildEntries(partItems: Item[], partNumber: number, partCount: number): ZipEntry[];
  maxPartBytes?: number;
}

function splitIntoParts<Item>({
  items,
  getSizeBytes,
  maxPartBytes = MAX_PART_BYTES,
}: ArchiveContents<Item>): Item[][] {
  let part: Item[] = [];
  let partBytes = 0;
  const parts = [part];
  for (const item of items) {
    const itemBytes = getSizeBytes(item);
    if (part.length > 0 && partBytes + itemBytes > maxPartBytes) {
      part = [];
      partBytes = 0;
      parts.push(part);
    }
    part.push(item);
    partBytes += itemBytes;
  }
  return parts;
}

/** Writes one zip, or numbered parts above 2 GB. Leaves no file after a failure or Cancel. */
export async function writeArchiveParts<Item>(
  context: ServiceContext,
  { signal, onProgress }: JobControl,
  contents: ArchiveContents<Item>,
): Promise<ArchiveFile[]> {
  const { fileStorage } = context;
  await fileStorage.deleteDirectory(OUTPUT_DIRECTORY);
  await requireFreeSpace(
    fileStorage,
    contents.items.reduce((sum, item) => sum + contents.getSizeBytes(item), 0),
  );

  const parts = splitIntoParts(contents);
  const files: ArchiveFile[] = [];
  try {
    for (const [partIndex, partItems] of parts.entries()) {
      const suffix = parts.length > 1 ? `_part-${partIndex + 1}-of-${parts.length}` : '';
      const path = `${OUTPUT_DIRECTORY}/${contents.fileStem}${suffix}.zip`;
      const entries = contents.buildEntries(partItems, partIndex + 1, parts.length);
      await detectFullStorage(fileStorage, () =>
        writeZipArchive(context, path, entries, (entryIndex) => {
          throwIfCancelled(signal);
          onProgress((partIndex + (entryIndex + 1) / entries.length) / parts.length);
        }),
      );
      files.push({ path, sizeBytes: (await fileStorage.getFileSize(path)) ?? 0 });
    }
  } catch (error) {
    await fileStorage.deleteDirectory(OUTPUT_DIRECTORY);
    throw error;
  }
  return files;
}
