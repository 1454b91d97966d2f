/** A FileStorage in memory. Tests read `files`, and lower `capacityBytes` to fill the disk. */
export function createMemoryFileStorage() {
  const files = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();

  const getFreeBytes = () =>
    storage.capacityBytes - [...files.values()].reduce((sum, file) => sum + file.bytes.length, 0);
  const listPaths = (directoryPath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function getFile(path) {
    if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
    return files.get(path);
  }

  const storage = {
    files,
    capacityBytes: 64e9,
    rootUri: 'file:///documents/',

    /** Stores a file directly, for test set-up. */
    putFile(path, bytes) {
      files.set(path, { bytes, modifiedAtMs: Date.now() });
    },

    resolveUri: (path) => storage.rootUri + path,
    getFileSize: async (path) => files.get(path)?.bytes.length ?? null,
    readFile: async (path) => new Uint8Array(getFile(path).bytes),

    async openReader(path) {
      const { bytes } = getFile(path);
      return {
        sizeBytes: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },

    async openWriter(path) {
      storage.putFile(path, new Uint8Array());
      return {
        async write(bytes) {
          if (bytes.length > getFreeBytes()) throw new Error('ENOSPC: no space left on device');
          storage.putFile(path, new Uint8Array(Buffer.concat([getFile(path).bytes, bytes])));
        },
        close: async () => {},
      };
    },

    async moveFile(sourcePath, targetPath) {
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => files.delete(path)),
    listFiles: async (directoryPath) => listPaths(directoryPath),
    getModifiedTime: async (path) => files.get(path)?.modifiedAtMs ?? null,
    getFreeBytes: async () => Math.max(0, getFreeBytes()),
  };
  return storage;
}
