import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/types/fileStorage.types';

import { getDocumentUri, moveToDocumentPath } from './documentPaths';

// Paths are built from entry names, because a listed URI is percent-encoded.
function listFilesRecursively(directory: Directory, directoryPath: string): string[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilesRecursively(entry, path) : [path];
  });
}

export const fileStorage: FileStorage = {
  resolveUri: getDocumentUri,

  async getFileSize(path) {
    const file = new File(getDocumentUri(path));
    return file.exists ? file.size : null;
  },

  readFile: async (path) => new File(getDocumentUri(path)).bytes(),

  async openReader(path) {
    const file = new File(getDocumentUri(path));
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = new File(getDocumentUri(path));
    // iOS cannot open a file that does not exist.
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.Truncate);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  moveFile: async (sourcePath, targetPath) => moveToDocumentPath(getDocumentUri(sourcePath), targetPath),

  async deleteFile(path) {
    const file = new File(getDocumentUri(path));
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(getDocumentUri(path));
    if (directory.exists) directory.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(getDocumentUri(directoryPath));
    return directory.exists ? listFilesRecursively(directory, directoryPath) : [];
  },

  async getModifiedTime(path) {
    const file = new File(getDocumentUri(path));
    return file.exists ? file.lastModified : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
