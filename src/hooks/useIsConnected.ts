import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsConnected(): boolean {
  const { networkMonitor } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => networkMonitor.watchConnection(setIsConnected), [networkMonitor]);
  return isConnected;
}
