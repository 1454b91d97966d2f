import { deleteBlobDatabase } from './adapters/blobDatabase';

/** Must run before the database opens: the SQLite worker locks its files until the page unloads. */
export async function erasePreviewData(): Promise<void> {
  await deleteBlobDatabase();
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) await rootDirectory.removeEntry(name, { recursive: true });
}
