import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { HapticKind } from '@/types/platform.types';
import { logError } from '@/utils/errors';

export function useHaptic(): (kind: HapticKind) => void {
  const { device } = useServices();
  return useCallback(
    (kind) => void device.playHaptic(kind).catch((error: unknown) => logError('playHaptic', error)),
    [device],
  );
}
