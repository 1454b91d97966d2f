import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { loadBasemap, type Basemap } from '@/services/map/basemap';

import { useSetting } from './useSetting';

export type { Basemap };

/**
 * Null until the tile files have been checked. A new style reloads the map, so the result keeps its identity
 * until another site map is chosen.
 */
export function useBasemap(): Basemap | null {
  const services = useServices();
  const siteMapId = useSetting('siteMapId');
  const [basemap, setBasemap] = useState<Basemap | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadBasemap(services, siteMapId).then((loadedBasemap) => {
      if (isCurrent) setBasemap(loadedBasemap);
    });
    return () => {
      isCurrent = false;
    };
  }, [services, siteMapId]);

  return basemap;
}
