import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeMapRenderer, createFakeNetworkMonitor } from './fakeMap';
import { createMemoryFileStorage } from './memoryFileStorage';
import { createMemoryRepository } from './memoryRepository';
import { createScriptedGeolocation } from './scriptedGeolocation';
import { createSqlJsConnection } from './sqlJsConnection';
import { buildPmtilesFile } from './tileFiles';

export function createFakePlatform(overrides = {}) {
  const fileStorage = createMemoryFileStorage();
  const pickOnePhoto = async () => ({
    status: 'picked',
    photos: [{ uri: 'file:///cache/1.heic', exif: null }],
  });
  return {
    repository: createMemoryRepository(),
    fileStorage,
    openReadOnlyDatabase: jest.fn(async (path) => {
      const { Database } = await initSqlJs();
      return createSqlJsConnection(new Database(await fileStorage.readFile(path)));
    }),
    geolocation: createScriptedGeolocation(),
    photoPicker: {
      takePhoto: jest.fn(pickOnePhoto),
      choosePhotos: jest.fn(pickOnePhoto),
      getPendingPhotos: jest.fn(async () => []),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    imageProcessor: createFakeImageProcessor(fileStorage),
    pdfRenderer: {
      // The output is the HTML itself, so that tests can read what was sent to the printer.
      renderPdf: jest.fn(async (html, _pageLayout, outputPath) => {
        const writer = await fileStorage.openWriter(outputPath);
        await writer.write(Buffer.from(html));
        await writer.close();
      }),
    },
    fileSharer: { shareFile: jest.fn(async () => {}), saveToDevice: jest.fn(async () => 'saved') },
    reverseGeocoder: null,
    device: {
      appVersion: '1.0.0',
      regionCode: 'AU',
      generateUuid: () => randomUUID(),
      playHaptic: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      setKeepAwake: jest.fn(async () => {}),
    },
    networkMonitor: createFakeNetworkMonitor(),
    bundledAssets: { copyWorldTiles: jest.fn(async (path) => fileStorage.putFile(path, buildPmtilesFile())) },
    MapRenderer: createFakeMapRenderer(),
    DatePicker: jest.fn(() => null),
    ...overrides,
  };
}
