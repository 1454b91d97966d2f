import { File, Paths } from 'expo-file-system';

/**
 * The URI of `path`, which is relative to the document directory. `Paths.join` leaves "[", "]", "^" and "|"
 * unencoded, and Android's java.net.URI rejects them.
 */
export function getDocumentUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

/** Moves the file at `sourceUri` to `targetPath`, creating parent directories and replacing an existing file. */
export async function moveToDocumentPath(sourceUri: string, targetPath: string): Promise<void> {
  const targetFile = new File(getDocumentUri(targetPath));
  targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(targetFile, { overwrite: true });
}
