import type { FileReader, FileStorage, FileWriter } from '@/types/fileStorage.types';

import { getScenario } from '../scenario';
import type { BlobStore } from './blobStore';

// Fails to decode as an image, like the URI of a missing file on a phone.
const MISSING_FILE_URI = 'data:,';

function assertFreeSpace(path: string): void {
  if (getScenario('storage') === 'full') throw new Error(`ENOSPC: no space left on device: ${path}`);
}

export function createFileStorage(blobStore: BlobStore): FileStorage {
  function listFiles(directoryPath: string): string[] {
    return blobStore
      .listRecords()
      .filter(({ path }) => path.startsWith(`${directoryPath}/`))
      .map(({ path }) => path);
  }

  return {
    resolveUri: (path) => (blobStore.findBlob(path) ? blobStore.getObjectUrl(path) : MISSING_FILE_URI),
    getFileSize: async (path) => blobStore.findBlob(path)?.size ?? null,
    readFile: async (path) => new Uint8Array(await blobStore.getBlob(path).arrayBuffer()),

    async openReader(path): Promise<FileReader> {
      if (getScenario('tiles') === 'unreadable' && /\.(mb|pm)tiles$/.test(path)) {
        throw new Error(`EIO: input/output error: ${path}`);
      }
      const blob = blobStore.getBlob(path);
      return {
        sizeBytes: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        // A Blob has no handle to release.
        close: async () => {},
      };
    },

    async openWriter(path): Promise<FileWriter> {
      const chunks: BlobPart[] = [];
      return {
        async write(bytes) {
          assertFreeSpace(path);
          chunks.push(new Uint8Array(bytes));
        },
        close: () => blobStore.putBlobs({ [path]: new Blob(chunks) }),
      };
    },

    async moveFile(sourcePath, targetPath) {
      await blobStore.putBlobs({ [targetPath]: blobStore.getBlob(sourcePath) });
      await blobStore.deleteBlobs([sourcePath]);
    },

    deleteFile: (path) => blobStore.deleteBlobs([path]),
    deleteDirectory: (directoryPath) => blobStore.deleteBlobs(listFiles(directoryPath)),
    listFiles: async (directoryPath) => listFiles(directoryPath),

    getModifiedTime: async (path) =>
      blobStore.listRecords().find((record) => record.path === path)?.modifiedAtMs ?? null,

    async getFreeBytes() {
      if (getScenario('storage') === 'full') return 0;
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

export async function writeBlob(fileStorage: FileStorage, path: string, blob: Blob): Promise<void> {
  const writer = await fileStorage.openWriter(path);
  await writer.write(new Uint8Array(await blob.arrayBuffer()));
  await writer.close();
}
