import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceControls, HapticKind } from '@/types/platform.types';

const FEEDBACK_TYPES: Record<HapticKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function createDeviceControls(): DeviceControls {
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion) throw new Error('expo.version is missing from app.json');
  return {
    appVersion,
    regionCode: getLocales()[0].regionCode,
    generateUuid: randomUUID,
    playHaptic: (kind) => notificationAsync(FEEDBACK_TYPES[kind]),
    // iOS lets an app open only its own page.
    openSystemSettings: (page) =>
      page === 'location' && Platform.OS === 'android'
        ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : openSettings(),
    setKeepAwake: (tag, isActive) => (isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
  };
}
