import type { FileStorage } from '@/types/fileStorage.types';
import { logError } from '@/utils/errors';

/** For a file that no row refers to. A failure is only logged: no data is lost, and the next launch retries. */
export async function deleteUnusedFile(fileStorage: FileStorage, path: string): Promise<void> {
  await fileStorage.deleteFile(path).catch((error: unknown) => logError(`deleteFile(${path})`, error));
}
