import { useEffect, useMemo } from 'react';

import type { MapStore } from '@/stores/mapStore';
import type { Coordinates } from '@/types/geo.types';
import type { MapPin } from '@/types/map.types';
import type { RootStackParamList } from '@/types/navigation.types';

/** Selects or guides to the requested pin, shows its layer, and returns its position as a new object for each request. */
export function useMapFocus(
  store: MapStore,
  pins: MapPin[] | undefined,
  request: RootStackParamList['Map']['focus'],
): Coordinates | undefined {
  const pin = useMemo(() => request && pins?.find(({ id }) => id === request.pinId), [pins, request]);
  // Plain values, so that reloading the pins does not repeat the request.
  const { kind, lat, lon } = pin ?? {};

  useEffect(() => {
    if (!request || kind === undefined) return;
    store.setState(
      request.isGuided ? { targetId: request.pinId, selectedId: null } : { selectedId: request.pinId },
    );
    const { hiddenKinds } = store.getState();
    if (hiddenKinds.includes(kind))
      store.setState({ hiddenKinds: hiddenKinds.filter((hidden) => hidden !== kind) });
  }, [kind, request, store]);

  return useMemo(
    () => (request && lat !== undefined && lon !== undefined ? { lat, lon } : undefined),
    [lat, lon, request],
  );
}
