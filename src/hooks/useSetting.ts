import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/types/settings.types';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settingsStore, (state) => state.settings[name]);
}
