import { createStore, type StoreApi } from 'zustand';

import type { ServiceContext } from '@/services/serviceContext';
import type { Settings } from '@/types/settings.types';

interface SettingsState {
  settings: Settings;
  /** Stores `changes`, then publishes them to every screen. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(context: ServiceContext, initialSettings: Settings): SettingsStore {
  return createStore<SettingsState>((set) => ({
    settings: initialSettings,
    async updateSettings(changes) {
      await context.commitChanges({ settings: changes });
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
  }));
}
