import { type BlobRecord, openBlobDatabase, readBlobRecords, updateBlobRecords } from './blobDatabase';

/** Blobs by path. Writes persist in IndexedDB; reads are synchronous, from an in-memory index. */
export interface BlobStore {
  listRecords(): BlobRecord[];
  findBlob(path: string): Blob | null;
  /** Throws when `path` does not exist. */
  getBlob(path: string): Blob;
  /** Stable until `path` is replaced or deleted. Throws when `path` does not exist. */
  getObjectUrl(path: string): string;
  putBlobs(blobsByPath: Record<string, Blob>): Promise<void>;
  deleteBlobs(paths: string[]): Promise<void>;
}

export async function openBlobStore(): Promise<BlobStore> {
  const database = await openBlobDatabase();
  const recordsByPath = new Map((await readBlobRecords(database)).map((record) => [record.path, record]));
  const objectUrlsByPath = new Map<string, string>();

  function getBlob(path: string): Blob {
    const record = recordsByPath.get(path);
    if (!record) throw new Error(`ENOENT: no such file: ${path}`);
    return record.blob;
  }

  function removeFromIndex(path: string): void {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
    recordsByPath.delete(path);
  }

  return {
    listRecords: () => [...recordsByPath.values()],
    findBlob: (path) => recordsByPath.get(path)?.blob ?? null,
    getBlob,

    getObjectUrl(path) {
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(getBlob(path));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },

    async putBlobs(blobsByPath) {
      const modifiedAtMs = Date.now();
      const records = Object.entries(blobsByPath).map(([path, blob]) => ({ path, blob, modifiedAtMs }));
      await updateBlobRecords(database, (store) => records.forEach((record) => store.put(record)));
      for (const record of records) {
        removeFromIndex(record.path);
        recordsByPath.set(record.path, record);
      }
    },

    async deleteBlobs(paths) {
      await updateBlobRecords(database, (store) => paths.forEach((path) => store.delete(path)));
      paths.forEach(removeFromIndex);
    },
  };
}
