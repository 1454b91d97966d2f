import type { PlatformServices } from '@/types/platform.types';

import { openBlobStore } from './adapters/blobStore';
import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { BrowserMapRenderer } from './adapters/BrowserMapRenderer';
import { loadBundledAssets } from './adapters/bundledAssets';
import { deviceControls } from './adapters/deviceControls';
import { createDocumentPicker } from './adapters/documentPicker';
import { createFileSharer } from './adapters/fileSharer';
import { createFileStorage } from './adapters/fileStorage';
import { geolocation } from './adapters/geolocation';
import { createImageProcessor } from './adapters/imageProcessor';
import { initializeMapLibrary } from './adapters/mapLibrary';
import { registerMbtilesProtocol } from './adapters/mbtilesProtocol';
import { networkMonitor } from './adapters/networkMonitor';
import { createPdfRenderer } from './adapters/pdfRenderer';
import { photoPicker } from './adapters/photoPicker';
import { loadDatabaseReader } from './adapters/readOnlyDatabase';
import { createRepository } from './adapters/repository';
import { reverseGeocoder } from './adapters/reverseGeocoder';

export async function createBrowserPlatform(): Promise<PlatformServices> {
  const blobStore = await openBlobStore();
  const fileStorage = createFileStorage(blobStore);
  const [bundledAssets, openDatabaseUri] = await Promise.all([
    loadBundledAssets(fileStorage),
    loadDatabaseReader(),
    initializeMapLibrary(),
  ]);
  registerMbtilesProtocol(openDatabaseUri);
  return {
    repository: createRepository(blobStore),
    fileStorage,
    openReadOnlyDatabase: (path) => openDatabaseUri(fileStorage.resolveUri(path)),
    geolocation,
    photoPicker,
    documentPicker: createDocumentPicker(fileStorage),
    imageProcessor: createImageProcessor(fileStorage),
    pdfRenderer: createPdfRenderer(fileStorage),
    fileSharer: createFileSharer(blobStore),
    reverseGeocoder,
    device: deviceControls,
    networkMonitor,
    bundledAssets,
    MapRenderer: BrowserMapRenderer,
    DatePicker: BrowserDatePicker,
  };
}
