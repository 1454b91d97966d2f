import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import type { LocationAccess, PositionTracker } from '@/services/location/positionTracker';

const ACCESS_MESSAGES: Partial<Record<LocationAccess, string>> = {
  denied: 'Location access is off. You can type coordinates instead.',
  disabled: 'Location is switched off on this phone. Switch it on, or type coordinates.',
  approximate: 'Only your approximate location is shared. Allow precise location.',
};

export function LocationAccessBanner({ tracker }: { tracker: PositionTracker }): ReactElement | null {
  const enableLocation = useEnableLocation(tracker);
  const message = ACCESS_MESSAGES[useStore(tracker.store, (state) => state.access)];
  if (message === undefined) return null;
  return (
    <Banner icon="location-off" message={message} action={{ label: 'Settings', onPress: enableLocation }} />
  );
}
