import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { keepScreenAwake } from '@/services/jobs';

export function useKeepAwake(isActive: boolean): void {
  const services = useServices();
  useEffect(() => (isActive ? keepScreenAwake(services) : undefined), [isActive, services]);
}
