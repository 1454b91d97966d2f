import { useEffect, useEffectEvent } from 'react';

import { isFixStale } from '@/services/location/fixRules';
import type { PositionTracker } from '@/services/location/positionTracker';
import type { PositionFix } from '@/types/location.types';

/** Calls `onFix` with the current or next fix, once for each `key`. A null `key` does nothing. */
export function useFixOnce(
  tracker: PositionTracker,
  key: string | null,
  onFix: (fix: PositionFix) => void,
): void {
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    if (key === null) return undefined;
    const { fix: currentFix } = tracker.store.getState();
    if (currentFix && !isFixStale(currentFix, Date.now())) return handleFix(currentFix);
    const unsubscribe = tracker.store.subscribe(({ fix }) => {
      if (!fix || fix === currentFix) return;
      unsubscribe();
      handleFix(fix);
    });
    return unsubscribe;
  }, [key, tracker]);
}
