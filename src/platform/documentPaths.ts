import { File, Paths } from 'expo-file-system';

/**
 * The URI of `path`, which is relative to the document directory. `Paths.join` leaves "[", "]", "^" and "|"
 * unencoded, and Android's java.net.URI rejects them.
 */
export function getDocumentUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

function prepareTargetFile(targetPath: string): File {
  const targetFile = new File(getDocumentUri(targetPath));
  targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
  return targetFile;
}

/** Moves the file at `sourceUri` to `targetPath`, creating parent directories and replacing an existing file. */
export async function moveToDocumentPath(sourceUri: string, targetPath: string): Promise<void> {
  await new File(sourceUri).move(prepareTargetFile(targetPath), { overwrite: true });
}

/** Like `moveToDocumentPath`, but keeps the source. Android streams a content:// source on an I/O thread. */
export async function copyToDocumentPath(sourceUri: string, targetPath: string): Promise<void> {
  await new File(sourceUri).copy(prepareTargetFile(targetPath), { overwrite: true });
}
