import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { PinLabelView } from '@/components/map/PinLabelView';
import { groupPins } from '@/services/map/clustering';
import type { Box } from '@/services/map/labelPlacement';
import { PIN_KIND_LABELS, isPlannedPin } from '@/services/map/mapPins';
import { buildPinOverlay, buildSelectionOverlay } from '@/services/map/overlays';
import { buildPinLabels } from '@/services/map/pinLabels';
import { resolveTap } from '@/services/map/pinSelection';
import { projectToScreen } from '@/services/map/projection';
import type { MapStore } from '@/stores/mapStore';
import type { Coordinates } from '@/types/geo.types';
import type { MapCamera, MapMarker, MapOverlay, MapPin, MapViewport } from '@/types/map.types';
import { formatCount } from '@/utils/text';

import { useDialogs } from './useDialogs';

const LABEL_FONT_SIZE = 12;
const MAX_LABEL_FONT_SCALE = 1.5;

interface MapPinsOptions {
  store: MapStore;
  points: MapPin[];
  viewport: MapViewport;
  /** Must be memoised. */
  obstacles: Box[];
  moveCamera: (camera: MapCamera) => void;
}

interface MapPins {
  overlays: MapOverlay[];
  markers: MapMarker[];
  selectedPoint: MapPin | undefined;
  handleTap: (coordinates: Coordinates) => void;
}

/** The clustered pins of the view, their labels, and what tapping them does. */
export function useMapPins({ store, points, viewport, obstacles, moveCamera }: MapPinsOptions): MapPins {
  const { showMenu } = useDialogs();
  const fontSize =
    LABEL_FONT_SIZE * Math.min(MAX_LABEL_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const selectedId = useStore(store, (state) => state.selectedId);
  const areNamesVisible = useStore(store, (state) => state.areLabelsVisible);

  const groups = useMemo(() => groupPins(points, viewport), [points, viewport]);
  const pinOverlay = useMemo(() => buildPinOverlay(groups), [groups]);
  const selectedPoint = useMemo(() => points.find((point) => point.id === selectedId), [points, selectedId]);
  const overlays = useMemo(
    () => [pinOverlay, buildSelectionOverlay(selectedPoint)],
    [pinOverlay, selectedPoint],
  );

  const handleTap = useCallback(
    (coordinates: Coordinates) => {
      const action = resolveTap(groups, viewport, coordinates);
      store.setState({ selectedId: action.kind === 'select' ? action.point.id : null });
      if (action.kind === 'zoom') moveCamera(action.camera);
      // The card opens over the lower half of the view.
      const isUnderCard =
        action.kind === 'select' && projectToScreen(viewport, action.point).y > viewport.height / 2;
      if (isUnderCard)
        moveCamera({ center: { lat: action.point.lat, lon: viewport.center.lon }, zoom: viewport.zoom });
      if (action.kind !== 'list') return;
      const items = action.points.map((point) => ({
        label: point.name,
        description: PIN_KIND_LABELS[point.kind],
        icon: 'place' as const,
        onPress: () => store.setState({ selectedId: point.id }),
      }));
      items.sort((first, second) => first.label.localeCompare(second.label, 'en', { numeric: true }));
      showMenu(
        `${formatCount(items.length, action.points.some(isPlannedPin) ? 'point' : 'sample')} here`,
        items,
      );
    },
    [groups, moveCamera, showMenu, store, viewport],
  );

  const markers = useMemo(
    () =>
      buildPinLabels(groups, viewport, { fontSize, areNamesVisible, selectedId, obstacles }).map((label) => ({
        id: label.id,
        coordinates: label.coordinates,
        offset: label.offset,
        element: <PinLabelView label={label} fontSize={fontSize} />,
        onPress: () => handleTap(label.coordinates),
      })),
    [areNamesVisible, fontSize, groups, handleTap, obstacles, selectedId, viewport],
  );

  return { overlays, markers, selectedPoint, handleTap };
}
