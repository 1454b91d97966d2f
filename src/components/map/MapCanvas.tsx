import { useMemo, type ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLiveFix } from '@/hooks/useLiveFix';
import type { PositionTracker } from '@/services/location/positionTracker';
import { buildGuidanceOverlay, buildUserOverlay } from '@/services/map/overlays';
import { MAX_ZOOM } from '@/services/map/projection';
import type { Coordinates } from '@/types/geo.types';
import type { MapOverlay, MapRendererProps } from '@/types/map.types';

interface MapCanvasProps extends Omit<MapRendererProps, 'overlays' | 'maxZoom' | 'isInteractive'> {
  tracker: PositionTracker;
  /** Where the guidance line ends. */
  target: Coordinates | undefined;
  gridOverlay: MapOverlay;
  /** Drawn above the user's position, which would otherwise hide the sample just taken. */
  pinOverlays: MapOverlay[];
}

/** The only part of the map that a GPS update re-renders; it changes the user's marker and the guidance line alone. */
export function MapCanvas({
  tracker,
  target,
  gridOverlay,
  pinOverlays,
  ...rendererProps
}: MapCanvasProps): ReactElement {
  const { MapRenderer } = useServices();
  const { fix, isStale } = useLiveFix(tracker);
  const userOverlay = useMemo(() => buildUserOverlay(fix, isStale), [fix, isStale]);
  const guidanceOverlay = useMemo(() => buildGuidanceOverlay(fix, target), [fix, target]);
  return (
    <MapRenderer
      {...rendererProps}
      isInteractive
      maxZoom={MAX_ZOOM}
      overlays={[gridOverlay, guidanceOverlay, userOverlay, ...pinOverlays]}
    />
  );
}
