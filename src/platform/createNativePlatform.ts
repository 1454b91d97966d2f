import { Platform } from 'react-native';

import { createSqlRepository } from '@/services/storage/sqlRepository';
import type { PlatformServices } from '@/types/platform.types';

import { AndroidDatePicker } from './AndroidDatePicker';
import { bundledAssets } from './bundledAssets';
import { createDeviceControls } from './deviceControls';
import { documentPicker } from './documentPicker';
import { createFileSharer } from './fileSharer';
import { fileStorage } from './fileStorage';
import { createGeolocation } from './geolocation';
import { imageProcessor } from './imageProcessor';
import { IosDatePicker } from './IosDatePicker';
import { NativeMapRenderer } from './NativeMapRenderer';
import { createNetworkMonitor } from './networkMonitor';
import { pdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { openReadOnlyDatabase } from './readOnlyDatabase';
import { openSqliteConnection } from './sqliteConnection';

export function createNativePlatform(): PlatformServices {
  return {
    repository: createSqlRepository(openSqliteConnection),
    fileStorage,
    openReadOnlyDatabase,
    geolocation: createGeolocation(),
    photoPicker,
    documentPicker,
    imageProcessor,
    pdfRenderer,
    fileSharer: createFileSharer(),
    // The system geocoders use the network, and the app makes no network request.
    reverseGeocoder: null,
    device: createDeviceControls(),
    networkMonitor: createNetworkMonitor(),
    bundledAssets,
    MapRenderer: NativeMapRenderer,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
