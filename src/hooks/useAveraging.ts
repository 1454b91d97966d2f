import { useEffect, useMemo, useState } from 'react';

import { averageFixes, type PositionAverage } from '@/services/location/averaging';
import type { PositionTracker } from '@/services/location/positionTracker';
import type { PositionFix } from '@/types/location.types';

import { useCurrentTime } from './useCurrentTime';
import { useHaptic } from './useHaptic';
import { useKeepAwake } from './useKeepAwake';

interface Averaging {
  phase: 'idle' | 'running' | 'finished';
  remainingS: number;
  average: PositionAverage | null;
  startAveraging: () => void;
}

/** Collects the fixes that arrive within `durationS` of the start, with the screen kept awake. */
export function useAveraging(tracker: PositionTracker, durationS: number): Averaging {
  const playHaptic = useHaptic();
  const nowMs = useCurrentTime();
  const [endTimeMs, setEndTimeMs] = useState<number | null>(null);
  const [fixes, setFixes] = useState<PositionFix[]>([]);
  const isRunning = endTimeMs !== null && nowMs < endTimeMs;
  useKeepAwake(isRunning);

  useEffect(() => {
    if (!isRunning) return undefined;
    const unsubscribe = tracker.store.subscribe(({ fix }, previous) => {
      if (fix && fix !== previous.fix && fix.receivedAtMs <= endTimeMs)
        setFixes((collected) => [...collected, fix]);
    });
    return () => {
      unsubscribe();
      if (Date.now() >= endTimeMs) playHaptic('success');
    };
  }, [endTimeMs, isRunning, playHaptic, tracker]);

  const stoppedPhase = endTimeMs === null ? 'idle' : 'finished';
  return {
    phase: isRunning ? 'running' : stoppedPhase,
    remainingS: isRunning ? Math.min(durationS, Math.ceil((endTimeMs - nowMs) / 1000)) : 0,
    average: useMemo(() => averageFixes(fixes), [fixes]),
    startAveraging() {
      setFixes([]);
      setEndTimeMs(Date.now() + durationS * 1000);
    },
  };
}
