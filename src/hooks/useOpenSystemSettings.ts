import { useServices } from '@/contexts/ServicesContext';
import type { SettingsPage } from '@/types/platform.types';

import { useDialogs } from './useDialogs';

export function useOpenSystemSettings(): (page: SettingsPage) => void {
  const { device } = useServices();
  const { runAction } = useDialogs();
  return (page) => runAction('Settings could not be opened', () => device.openSystemSettings(page));
}
