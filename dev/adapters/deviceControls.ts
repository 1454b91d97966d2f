import type { DeviceControls } from '@/types/platform.types';

import packageManifest from '../../package.json';

export const deviceControls: DeviceControls = {
  appVersion: packageManifest.version,
  regionCode: new Intl.Locale(navigator.language).region ?? null,
  generateUuid: () => crypto.randomUUID(),
  // The preview has no haptics, system settings or screen timeout, so these calls are only logged.
  playHaptic: async (kind) => console.info(`DeviceControls.playHaptic(${kind})`),
  openSystemSettings: async (page) => console.info(`DeviceControls.openSystemSettings(${page})`),
  setKeepAwake: async (tag, isActive) => console.info(`DeviceControls.setKeepAwake(${tag}, ${isActive})`),
};
