import { createStore, type StoreApi } from 'zustand';

import type { MapCamera } from '@/types/map.types';
import type { SampleType } from '@/types/sample.types';

interface MapState {
  /** The camera during a gesture, which only the grid labels and the scale bar follow. Null at rest. */
  movingCamera: MapCamera | null;
  selectedId: string | null;
  hiddenTypes: SampleType[];
  areLabelsVisible: boolean;
}

export type MapStore = StoreApi<MapState>;

export function createMapStore(): MapStore {
  return createStore<MapState>(() => ({
    movingCamera: null,
    selectedId: null,
    hiddenTypes: [],
    areLabelsVisible: true,
  }));
}
