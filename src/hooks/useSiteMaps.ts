import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { listSiteMaps, type SiteMapEntry } from '@/services/siteMaps/siteMaps';
import { getUserMessage } from '@/utils/errors';

interface SiteMapsState {
  siteMaps: SiteMapEntry[];
  errorMessage: string | null;
}

/** The site maps, reloaded after every commit. Unlike `useQuery`, it works outside the navigation context. */
export function useSiteMaps(): SiteMapsState {
  const services = useServices();
  const { revision } = useStore(services.revisionStore);
  const [state, setState] = useState<SiteMapsState>({ siteMaps: [], errorMessage: null });

  useEffect(() => {
    listSiteMaps(services).then(
      (siteMaps) => setState({ siteMaps, errorMessage: null }),
      (error: unknown) =>
        setState({ siteMaps: [], errorMessage: getUserMessage(error, 'Your maps could not be listed.') }),
    );
  }, [revision, services]);

  return state;
}
