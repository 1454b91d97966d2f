// jest-expo backs expo-file-system with the in-memory file system that the package ships.
import { File, Paths } from 'expo-file-system';

export function clearFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Creates a file as a native module does for its result, and returns the URI. */
export function writeCacheFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

export function readDocumentText(path: string) {
  return new File(Paths.document, path).text();
}
