import { Directory, File, Paths } from 'expo-file-system';

import { getTemporaryPath } from '@/services/storage/storagePaths';

import { copyToDocumentPath, getDocumentUri, moveToDocumentPath } from './documentPaths';
import { hasErrorCode } from './errorCodes';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** Returns false, and writes nothing, when `directory` already has a file of that name. */
async function copyIfAbsent(path: string, directory: Directory): Promise<boolean> {
  try {
    await new File(getDocumentUri(path)).copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  }
}

function getNumberedTemporaryPath(path: string, copyNumber: number): string {
  const { name, ext } = Paths.parse(path);
  return getTemporaryPath(`save-to-device/${name} (${copyNumber})${ext}`);
}

/**
 * A copy into a content:// directory takes its source's name, so the source is a renamed temporary copy.
 * `Directory.createFile` cannot supply the target: `copy` deletes an existing target before it opens it, and a
 * FileHandle does not retain its ParcelFileDescriptor, which garbage collection can close during a write.
 */
async function copyWithNumberedName(path: string, directory: Directory): Promise<void> {
  let copyNumber = 2;
  let temporaryPath = getNumberedTemporaryPath(path, copyNumber);
  try {
    await copyToDocumentPath(getDocumentUri(path), temporaryPath);
    while (!(await copyIfAbsent(temporaryPath, directory))) {
      copyNumber += 1;
      const nextPath = getNumberedTemporaryPath(path, copyNumber);
      await moveToDocumentPath(getDocumentUri(temporaryPath), nextPath);
      temporaryPath = nextPath;
    }
  } finally {
    const temporaryFile = new File(getDocumentUri(temporaryPath));
    if (temporaryFile.exists) temporaryFile.delete();
  }
}

/** Android only. The module copies on an I/O thread and derives the MIME type from the file extension. */
export async function saveToDevice(path: string): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  const isCopied = await copyIfAbsent(path, directory);
  if (!isCopied) await copyWithNumberedName(path, directory);
  return 'saved';
}
