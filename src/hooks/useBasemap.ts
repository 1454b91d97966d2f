import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { prepareWorldTiles } from '@/services/map/basemap';
import { buildMapStyle } from '@/services/map/mapStyle';

export interface Basemap {
  mapStyle: StyleSpecification;
  worldTilesUrl: string | null;
}

/** Null until the tile file has been checked. The style keeps its identity, because a new one reloads the map. */
export function useBasemap(): Basemap | null {
  const services = useServices();
  const [worldTilesUrl, setWorldTilesUrl] = useState<string | null>();

  useEffect(() => {
    void prepareWorldTiles(services).then(setWorldTilesUrl);
  }, [services]);

  return useMemo(
    () => (worldTilesUrl === undefined ? null : { mapStyle: buildMapStyle(worldTilesUrl), worldTilesUrl }),
    [worldTilesUrl],
  );
}
