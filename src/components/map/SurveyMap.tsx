import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { PlannedPointCard } from '@/components/plan/PlannedPointCard';
import { BasemapBanner } from '@/components/siteMaps/BasemapBanner';
import { SiteMapAttribution } from '@/components/siteMaps/SiteMapAttribution';
import type { Basemap } from '@/hooks/useBasemap';
import { useFixOnce } from '@/hooks/useFixOnce';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapPins } from '@/hooks/useMapPins';
import { useSetting } from '@/hooks/useSetting';
import type { PositionTracker } from '@/services/location/positionTracker';
import { buildGridLines } from '@/services/map/coordinateGrid';
import { isPlannedPin } from '@/services/map/mapPins';
import { buildGridOverlay } from '@/services/map/overlays';
import type { MapStore } from '@/stores/mapStore';
import { contentColumn, floatingShadow, spacing } from '@/theme/metrics';
import type { Coordinates } from '@/types/geo.types';
import type { MapPin, ViewSize } from '@/types/map.types';

import { MapButtons, listButtonBoxes } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapScale, listGridLabelBoxes } from './MapScale';
import { SelectedSampleCard } from './SelectedSampleCard';

// The grid is drawn one view beyond each edge, so that it is already there during a pan.
const GRID_MARGIN_RATIO = 1;

interface SurveyMapProps {
  projectId: string;
  pins: MapPin[];
  /** A new object moves the camera to it. */
  focus: Coordinates | undefined;
  /** The pin that "Go to" leads to. */
  target: MapPin | undefined;
  size: ViewSize;
  basemap: Basemap;
  store: MapStore;
  tracker: PositionTracker;
}

export function SurveyMap({
  projectId,
  pins,
  focus,
  target,
  size,
  basemap,
  store,
  tracker,
}: SurveyMapProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const hiddenKinds = useStore(store, (state) => state.hiddenKinds);
  const visiblePins = useMemo(
    () => pins.filter(({ kind }) => !hiddenKinds.includes(kind)),
    [hiddenKinds, pins],
  );
  const { mapRef, ...camera } = useMapCamera(store, size, pins, focus);
  const { viewport } = camera;
  const gridLines = useMemo(
    () => buildGridLines(viewport, coordFormat, GRID_MARGIN_RATIO),
    [coordFormat, viewport],
  );
  const gridOverlay = useMemo(() => buildGridOverlay(gridLines), [gridLines]);
  const obstacles = useMemo(
    () => [...listButtonBoxes(viewport), ...listGridLabelBoxes(gridLines, viewport)],
    [gridLines, viewport],
  );
  const { overlays, markers, selectedPoint, handleTap } = useMapPins({
    store,
    points: visiblePins,
    viewport,
    obstacles,
    moveCamera: camera.moveCamera,
  });

  // With nothing to frame, the map goes to the user.
  useFixOnce(tracker, pins.length === 0 ? projectId : null, camera.showPosition);
  // The guidance panel shortens the view, so the route is framed again for the new height.
  useFixOnce(tracker, target ? `${target.id}/${size.height}` : null, (fix) =>
    camera.showAll([fix, target ?? fix]),
  );

  const startGuidance = (): void =>
    store.setState(({ selectedId }) => ({ targetId: selectedId, selectedId: null }));

  return (
    <>
      <MapCanvas
        ref={mapRef}
        tracker={tracker}
        target={target}
        mapStyle={basemap.mapStyle}
        initialCamera={camera.initialCamera}
        gridOverlay={gridOverlay}
        pinOverlays={overlays}
        markers={markers}
        onCameraMove={camera.onCameraMove}
        onCameraIdle={camera.onCameraIdle}
        onPress={handleTap}
      />
      <MapScale store={store} restingViewport={viewport} gridLines={gridLines} />
      <View style={styles.attribution}>
        <SiteMapAttribution basemap={basemap} />
      </View>
      <MapButtons {...{ projectId, pins, camera, store, tracker }}>
        <BasemapBanner onChosen={camera.showSiteMap} basemap={basemap} viewport={viewport} />
        {pins.length === 0 && (
          <Banner
            severity="info"
            message="No samples yet. Tap the orange button to add one."
            style={floatingShadow}
          />
        )}
      </MapButtons>
      {selectedPoint && (
        <View style={styles.cardSlot}>
          <View style={contentColumn}>
            {isPlannedPin(selectedPoint) ? (
              <PlannedPointCard
                projectId={projectId}
                pin={selectedPoint}
                tracker={tracker}
                onGoTo={startGuidance}
              />
            ) : (
              <SelectedSampleCard sampleUuid={selectedPoint.id} tracker={tracker} onGoTo={startGuidance} />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Right of the scale bar, above the longitude labels.
  attribution: {
    position: 'absolute',
    left: 132,
    right: spacing.xs,
    bottom: 22,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  // Above the scale bar and the longitude labels.
  cardSlot: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 60,
    pointerEvents: 'box-none',
  },
});
