// Registers MapLibre's native modules, so that the library's own JavaScript runs in the tests.
import { NativeModules } from 'react-native';

const MODULE_NAMES = [
  'MLRNGeoJSONSourceModule',
  'MLRNImagesModule',
  'MLRNLocationModule',
  'MLRNMapViewModule',
  'MLRNNetworkModule',
  'MLRNOfflineModule',
  'MLRNStaticMapModule',
  'MLRNTransformRequestModule',
  'MLRNVectorSourceModule',
];

for (const moduleName of MODULE_NAMES) NativeModules[moduleName] = {};
NativeModules.MLRNCameraModule = { setStop: jest.fn(async () => {}) };
NativeModules.MLRNLogModule = { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() };
