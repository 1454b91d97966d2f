import type { FileStorage, FileWriter } from '@/types/fileStorage.types';

/** Opens `path`, runs `writeContent` and closes the file, also after a failure. */
export async function writeToFile(
  fileStorage: FileStorage,
  path: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await fileStorage.openWriter(path);
  try {
    await writeContent(writer);
  } finally {
    await writer.close();
  }
}

export function writeBytes(fileStorage: FileStorage, path: string, bytes: Uint8Array): Promise<void> {
  return writeToFile(fileStorage, path, (writer) => writer.write(bytes));
}
