import { createStore, type StoreApi } from 'zustand';

import type { MapCamera, PinKind } from '@/types/map.types';

interface MapState {
  /** The camera during a gesture, which only the grid labels and the scale bar follow. Null at rest. */
  movingCamera: MapCamera | null;
  selectedId: string | null;
  /** The pin that "Go to" leads to. */
  targetId: string | null;
  hiddenKinds: PinKind[];
  areLabelsVisible: boolean;
}

export type MapStore = StoreApi<MapState>;

export function createMapStore(): MapStore {
  return createStore<MapState>(() => ({
    movingCamera: null,
    selectedId: null,
    targetId: null,
    hiddenKinds: [],
    areLabelsVisible: true,
  }));
}
