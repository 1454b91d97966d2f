import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { logError } from '@/utils/errors';

/** Whole degrees from true north. Null on a phone with no compass, and while disabled. */
export function useHeading(isEnabled: boolean): number | null {
  const { geolocation } = useServices();
  const [heading, setHeading] = useState<number | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const watch = geolocation
      .watchHeading((degrees) => setHeading(degrees === null ? null : Math.round(degrees)))
      .catch((error: unknown) => logError('watchHeading', error));
    return () => void watch.then((unsubscribe) => unsubscribe?.());
  }, [geolocation, isEnabled]);

  return isEnabled ? heading : null;
}
