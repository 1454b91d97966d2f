import { createContext, use } from 'react';

import type { ServiceContext } from '@/services/serviceContext';
import type { OverlayStore } from '@/stores/overlayStore';
import type { SettingsStore } from '@/stores/settingsStore';

export interface AppServices extends ServiceContext {
  settingsStore: SettingsStore;
  overlayStore: OverlayStore;
}

export const ServicesContext = createContext<AppServices | null>(null);

/** The value never changes while the app runs, so reading it causes no re-render. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
