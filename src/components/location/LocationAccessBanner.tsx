import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import type { LocationAccess } from '@/services/location/positionTracker';

const ACCESS_MESSAGES: Partial<Record<LocationAccess, string>> = {
  denied: 'Location access is off. You can type coordinates instead.',
  disabled: 'Location is switched off on this phone. Switch it on, or type coordinates.',
  approximate: 'Only your approximate location is shared. Allow precise location.',
};

export function LocationAccessBanner({ access }: { access: LocationAccess }): ReactElement | null {
  const openSystemSettings = useOpenSystemSettings();
  const message = ACCESS_MESSAGES[access];
  if (message === undefined) return null;
  return (
    <Banner
      icon="location-off"
      message={message}
      action={{ label: 'Settings', onPress: openSystemSettings }}
    />
  );
}
