import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MAX_FIX_AGE_MS, isFixStale } from '@/services/location/fixRules';
import type { PositionTracker } from '@/services/location/positionTracker';
import type { PositionFix } from '@/types/location.types';

/** The tracker's last fix. Re-renders on each new fix, and once when it becomes stale. */
export function useLiveFix(tracker: PositionTracker): { fix: PositionFix | null; isStale: boolean } {
  const fix = useStore(tracker.store, (state) => state.fix);
  const [staleFix, setStaleFix] = useState<PositionFix | null>(null);

  useEffect(() => {
    if (!fix) return undefined;
    const nowMs = Date.now();
    const timer = setTimeout(
      () => setStaleFix(fix),
      isFixStale(fix, nowMs) ? 0 : fix.receivedAtMs + MAX_FIX_AGE_MS - nowMs,
    );
    return () => clearTimeout(timer);
  }, [fix]);

  return { fix, isStale: fix !== null && fix === staleFix };
}
