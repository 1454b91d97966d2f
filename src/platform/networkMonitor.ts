import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/platform.types';

export function createNetworkMonitor(): NetworkMonitor {
  // netinfo otherwise polls a Google host on iOS. `configure` removes all listeners, so it runs only once.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the connection type is unknown.
    watchConnection: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected === true)),
  };
}
