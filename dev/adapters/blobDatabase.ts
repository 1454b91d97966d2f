export const DATABASE_NAME = 'lithopin-files';
export const STORE_NAME = 'files';

export interface BlobRecord {
  path: string;
  blob: Blob;
  modifiedAtMs: number;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export function openBlobDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  return waitForRequest(request);
}

export async function deleteBlobDatabase(): Promise<void> {
  await waitForRequest(indexedDB.deleteDatabase(DATABASE_NAME));
}

export function readBlobRecords(database: IDBDatabase): Promise<BlobRecord[]> {
  return waitForRequest(database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll());
}

/** Runs `update` in one transaction and resolves when it has committed. */
export function updateBlobRecords(
  database: IDBDatabase,
  update: (store: IDBObjectStore) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
    update(transaction.objectStore(STORE_NAME));
  });
}
