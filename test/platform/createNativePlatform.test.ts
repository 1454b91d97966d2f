import './support/mockMapLibre';

import { Platform } from 'react-native';

import { AndroidDatePicker } from '@/platform/AndroidDatePicker';
import { createNativePlatform } from '@/platform/createNativePlatform';
import { IosDatePicker } from '@/platform/IosDatePicker';

jest.mock('@/assets/tiles/world.pmtiles', () => 1);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'AU' }] }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const { openDatabaseAsync } = jest.requireMock('expo-sqlite');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
] as const)('selects the date picker for %s', (os, expectedComponent) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createNativePlatform().DatePicker).toBe(expectedComponent);
});

test('provides no reverse geocoder', () => {
  expect(createNativePlatform().reverseGeocoder).toBeNull();
});

test('reports a database failure from repository.open, not at creation', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));

  const { repository } = createNativePlatform();

  await expect(repository.open()).rejects.toThrow('unable to open database file');
});
