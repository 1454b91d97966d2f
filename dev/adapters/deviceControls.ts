import type { DeviceControls } from '@/types/platform.types';

import packageManifest from '../../package.json';

export const deviceControls: DeviceControls = {
  appVersion: packageManifest.version,
  regionCode: new Intl.Locale(navigator.language).region ?? null,
  generateUuid: () => crypto.randomUUID(),
  // A browser has neither haptics nor the phone's settings, so these calls are only logged.
  playHaptic: async (kind) => console.info(`DeviceControls.playHaptic(${kind})`),
  openSystemSettings: async () => console.info('DeviceControls.openSystemSettings()'),
};
