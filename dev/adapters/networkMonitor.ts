import type { NetworkMonitor } from '@/types/platform.types';

import { getScenario, watchScenarios } from '../scenario';

export function isNetworkConnected(): boolean {
  return navigator.onLine && getScenario('network') !== 'offline';
}

export const networkMonitor: NetworkMonitor = {
  watchConnection(onChange) {
    const reportConnection = (): void => onChange(isNetworkConnected());
    const timerId = setTimeout(reportConnection);
    const unwatchScenarios = watchScenarios(reportConnection);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);

    return () => {
      clearTimeout(timerId);
      unwatchScenarios();
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};
