import { useEffect, useState } from 'react';

import type { PositionTracker } from '@/services/location/positionTracker';
import type { PositionFix } from '@/types/location.types';

/** The first fix that arrives while `isEnabled`. Later fixes cause no re-render. */
export function useFirstFix(tracker: PositionTracker, isEnabled: boolean): PositionFix | undefined {
  const [firstFix, setFirstFix] = useState<PositionFix>();
  useEffect(() => {
    if (!isEnabled || firstFix) return undefined;
    return tracker.store.subscribe(({ fix }) => setFirstFix(fix ?? undefined));
  }, [firstFix, isEnabled, tracker]);
  return firstFix;
}
