import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from 'playwright-core';

import { DATABASE_NAME, STORE_NAME } from '../../../dev/adapters/blobDatabase';

/** Runs `action` and returns the file that it shares. */
export async function captureDownload(
  page: Page,
  action: () => Promise<unknown>,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Runs `action` and answers the file chooser that it opens with `files`: paths or in-memory files. */
export async function chooseFiles(
  page: Page,
  action: () => Promise<unknown>,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles(files);
}

/** The sorted paths in the preview's FileStorage. Call it after the app has rendered. */
export function listStoredFilePaths(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ databaseName, storeName }) =>
      new Promise<string[]>((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result.transaction(storeName).objectStore(storeName).getAllKeys();
          keysRequest.onerror = () => reject(keysRequest.error);
          keysRequest.onsuccess = () => resolve(keysRequest.result as string[]);
          openRequest.result.close();
        };
      }),
    { databaseName: DATABASE_NAME, storeName: STORE_NAME },
  );
}
