import { useServices } from '@/contexts/ServicesContext';

import { useDialogs } from './useDialogs';

export function useOpenSystemSettings(): () => void {
  const { device } = useServices();
  const { runAction } = useDialogs();
  return () => runAction('Settings could not be opened', () => device.openSystemSettings());
}
