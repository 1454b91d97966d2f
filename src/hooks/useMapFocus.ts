import { useEffect, useMemo } from 'react';

import type { MapStore } from '@/stores/mapStore';
import type { Coordinates } from '@/types/geo.types';
import type { RootStackParamList } from '@/types/navigation.types';
import type { SamplePoint } from '@/types/sample.types';

/** Selects the requested point, shows its layer, and returns its position as a new object for each request. */
export function useMapFocus(
  store: MapStore,
  points: SamplePoint[] | undefined,
  request: RootStackParamList['Map']['focus'],
): Coordinates | undefined {
  const point = useMemo(
    () => request && points?.find(({ id }) => id === request.sampleUuid),
    [points, request],
  );
  // Plain values, so that reloading the points does not repeat the request.
  const { id, type, lat, lon } = point ?? {};

  useEffect(() => {
    if (!request || id === undefined) return;
    const hiddenTypes = store.getState().hiddenTypes;
    store.setState({ selectedId: id });
    if (type && hiddenTypes.includes(type))
      store.setState({ hiddenTypes: hiddenTypes.filter((hidden) => hidden !== type) });
  }, [id, request, store, type]);

  return useMemo(
    () => (request && lat !== undefined && lon !== undefined ? { lat, lon } : undefined),
    [lat, lon, request],
  );
}
