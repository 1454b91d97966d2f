import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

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
    openSystemSettings: openSettings,
    setKeepAwake: (tag, isActive) => (isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
  };
}
