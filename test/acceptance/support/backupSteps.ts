import { captureDownload } from './previewFiles';

/** Starts on Project Detail. Returns the backup as a file for the file chooser. */
export async function backUpProject(app) {
  await app.tap(/Back up$/);
  const { fileName, bytes } = await captureDownload(app.page, () => app.tap('Share'));
  return { name: fileName, mimeType: 'application/zip', buffer: bytes };
}
