import type { ServiceContext } from '@/services/serviceContext';
import type { FileReader, FileStorage } from '@/types/fileStorage.types';
import type { PickedDocument } from '@/types/platform.types';

import { detectFullStorage, requireFreeSpace } from './storageErrors';
import { getTemporaryPath } from './storagePaths';
import { deleteUnusedFile } from './unusedFile';

/** Opens `path`, runs `readContent` and closes the file, also after a failure. */
export async function readFromFile<Result>(
  fileStorage: FileStorage,
  path: string,
  readContent: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStorage.openReader(path);
  try {
    return await readContent(reader);
  } finally {
    await reader.close();
  }
}

/** Gives `readCopy` a temporary copy of `pickedDocument`, after a check of free space, and deletes the copy afterwards. */
export async function readPickedDocument<Result>(
  { fileStorage, device }: ServiceContext,
  pickedDocument: PickedDocument,
  readCopy: (path: string) => Promise<Result>,
): Promise<Result> {
  await requireFreeSpace(fileStorage, pickedDocument.sizeBytes ?? 0);
  const path = getTemporaryPath(device.generateUuid());
  try {
    await detectFullStorage(fileStorage, () => pickedDocument.copyTo(path));
    return await readCopy(path);
  } finally {
    await deleteUnusedFile(fileStorage, path);
  }
}
