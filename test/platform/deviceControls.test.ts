import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceControls } from '@/platform/deviceControls';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const { getLocales } = jest.requireMock('expo-localization');

beforeEach(() => getLocales.mockReturnValue([{ regionCode: 'AU' }]));
afterEach(() => jest.restoreAllMocks());

test('reads appVersion from the app config', () => {
  expect(createDeviceControls().appVersion).toBe('2.3.4');
});

test('throws when the app config is missing', () => {
  jest.replaceProperty(Constants, 'expoConfig', null);

  expect(createDeviceControls).toThrow('expo.version is missing');
});

test.each(['AU', null])('reads regionCode %s from the first locale, not from its language', (regionCode) => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode },
    { regionCode: 'FR' },
  ]);

  expect(createDeviceControls().regionCode).toBe(regionCode);
});

test('generates UUIDs with expo-crypto', () => {
  jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(createDeviceControls().generateUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

test.each(['success', 'error'] as const)('plays the %s notification haptic', async (kind) => {
  await createDeviceControls().playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('opens the system settings', async () => {
  await createDeviceControls().openSystemSettings('app');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createDeviceControls().openSystemSettings('location');

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('activates keep-awake for a tag', async () => {
  await createDeviceControls().setKeepAwake('backup', true);

  expect(activateKeepAwakeAsync).toHaveBeenLastCalledWith('backup');
});

test('deactivates keep-awake for a tag', async () => {
  await createDeviceControls().setKeepAwake('restore', false);

  expect(deactivateKeepAwake).toHaveBeenLastCalledWith('restore');
});
