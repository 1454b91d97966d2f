import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';

import { getMinVisibleZoom } from '@/services/map/mapStyle';
import { SITE_ZOOM, fitCamera, isWithinBounds } from '@/services/map/projection';
import type { MapStore } from '@/stores/mapStore';
import type { Coordinates } from '@/types/geo.types';
import type { MapCamera, MapHandle, MapViewport, ViewSize } from '@/types/map.types';
import type { SiteMap } from '@/types/siteMap.types';

// Keeps pins clear of the floating buttons, the scale bar and the edges that their labels would cross.
const FIT_OPTIONS = { padding: { x: 76, y: 96 }, maxZoom: 18 };

export interface MapCameraControls {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  /** The view at rest. */
  viewport: MapViewport;
  moveCamera: (camera: MapCamera) => void;
  /** Centres on `coordinates`, and zooms in to site scale if the view is wider. */
  showPosition: (coordinates: Coordinates) => void;
  showAll: (points: readonly Coordinates[]) => void;
  /** Moves only as far as it takes to see the map. */
  showSiteMap: (siteMap: SiteMap) => void;
  onCameraMove: (camera: MapCamera) => void;
  onCameraIdle: (camera: MapCamera) => void;
}

function frameCamera(points: readonly Coordinates[], size: ViewSize): MapCamera {
  const camera = fitCamera(
    points,
    size,
    points.length === 1 ? { ...FIT_OPTIONS, maxZoom: SITE_ZOOM } : FIT_OPTIONS,
  );
  return { ...camera, zoom: Math.max(0, camera.zoom) };
}

/** Opens framed on `points`, or on `focus`, and moves to each new `focus` after that. */
export function useMapCamera(
  store: MapStore,
  size: ViewSize,
  points: readonly Coordinates[],
  focus: Coordinates | undefined,
): MapCameraControls {
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => frameCamera(focus ? [focus] : points, size));
  const [camera, setCamera] = useState(initialCamera);
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);

  const moveCamera = useCallback((target: MapCamera) => mapRef.current?.moveCamera(target), []);
  const showPosition = ({ lat, lon }: Coordinates): void =>
    moveCamera({ center: { lat, lon }, zoom: Math.max(camera.zoom, SITE_ZOOM) });

  const shownFocus = useRef(focus);
  useEffect(() => {
    if (focus && focus !== shownFocus.current) showPosition(focus);
    shownFocus.current = focus;
  });

  return {
    mapRef,
    initialCamera,
    viewport,
    moveCamera,
    showPosition,
    showAll(allPoints) {
      // The selected point's card would cover part of the frame.
      store.setState({ selectedId: null });
      moveCamera(frameCamera(allPoints, size));
    },
    showSiteMap(siteMap) {
      const corners = [
        { lat: siteMap.south, lon: siteMap.west },
        { lat: siteMap.north, lon: siteMap.east },
      ];
      const { center, zoom } = isWithinBounds(camera.center, siteMap) ? camera : frameCamera(corners, size);
      moveCamera({ center, zoom: Math.max(zoom, getMinVisibleZoom(siteMap)) });
    },
    onCameraMove: (movingCamera) => store.setState({ movingCamera }),
    onCameraIdle(restingCamera) {
      setCamera(restingCamera);
      store.setState({ movingCamera: null });
    },
  };
}
