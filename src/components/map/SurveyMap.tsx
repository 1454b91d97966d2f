import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import type { Basemap } from '@/hooks/useBasemap';
import { useDialogs } from '@/hooks/useDialogs';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import { useFirstFix } from '@/hooks/useFirstFix';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapPins } from '@/hooks/useMapPins';
import { useSetting } from '@/hooks/useSetting';
import type { PositionTracker } from '@/services/location/positionTracker';
import { isBasemapUnavailable } from '@/services/map/basemap';
import { buildGridLines } from '@/services/map/coordinateGrid';
import { buildGridOverlay } from '@/services/map/overlays';
import type { MapStore } from '@/stores/mapStore';
import { contentColumn, floatingShadow, spacing } from '@/theme/metrics';
import type { Coordinates } from '@/types/geo.types';
import type { ViewSize } from '@/types/map.types';
import type { SamplePoint } from '@/types/sample.types';

import { LayersDialog } from './LayersDialog';
import { MapButton } from './MapButton';
import { MapCanvas } from './MapCanvas';
import { MapScale } from './MapScale';
import { SelectedSampleCard } from './SelectedSampleCard';

// The grid is drawn one view beyond each edge, so that it is already there during a pan.
const GRID_MARGIN_RATIO = 1;

interface SurveyMapProps {
  projectId: string;
  points: SamplePoint[];
  /** A new object moves the camera to it. */
  focus: Coordinates | undefined;
  size: ViewSize;
  basemap: Basemap;
  store: MapStore;
  tracker: PositionTracker;
}

export function SurveyMap({
  projectId,
  points,
  focus,
  size,
  basemap,
  store,
  tracker,
}: SurveyMapProps): ReactElement {
  const navigation = useNavigation();
  const { showDialog, showMessage } = useDialogs();
  const enableLocation = useEnableLocation(tracker);
  const isConnected = useIsConnected();
  const coordFormat = useSetting('coordFormat');
  const hiddenTypes = useStore(store, (state) => state.hiddenTypes);

  // With nothing to frame, the map goes to the user.
  const firstFix = useFirstFix(tracker, points.length === 0);
  const visiblePoints = useMemo(
    () => points.filter(({ type }) => !hiddenTypes.includes(type)),
    [hiddenTypes, points],
  );
  const { mapRef, viewport, ...camera } = useMapCamera(store, size, points, focus ?? firstFix);
  const pins = useMapPins({ store, points: visiblePoints, viewport, moveCamera: camera.moveCamera });
  const gridLines = useMemo(
    () => buildGridLines(viewport, coordFormat, GRID_MARGIN_RATIO),
    [coordFormat, viewport],
  );
  const gridOverlay = useMemo(() => buildGridOverlay(gridLines), [gridLines]);

  function showUserPosition(): void {
    const { fix, access } = tracker.store.getState();
    if (access === 'undetermined' || access === 'denied' || access === 'disabled') enableLocation();
    else if (fix) camera.showPosition(fix);
    else showMessage('No position yet', 'Stand under open sky. The first fix can take a minute.');
  }

  return (
    <>
      <MapCanvas
        ref={mapRef}
        tracker={tracker}
        mapStyle={basemap.mapStyle}
        initialCamera={camera.initialCamera}
        gridOverlay={gridOverlay}
        pinOverlays={pins.overlays}
        markers={pins.markers}
        onCameraMove={camera.onCameraMove}
        onCameraIdle={camera.onCameraIdle}
        onPress={pins.handleTap}
      />
      <MapScale store={store} restingViewport={viewport} gridLines={gridLines} />
      <View style={styles.controls}>
        <MapButton
          icon="layers"
          label="Layers"
          onPress={() => showDialog((close) => <LayersDialog store={store} onClose={close} />)}
        />
        <View style={styles.banners}>
          {isBasemapUnavailable({ ...basemap, isConnected }, viewport) && (
            <Banner icon="cloud-off" message="Basemap unavailable offline" style={floatingShadow} />
          )}
          {points.length === 0 && (
            <Banner
              severity="info"
              message="No samples yet. Tap the orange button to add one."
              style={floatingShadow}
            />
          )}
        </View>
        <View style={styles.buttonColumn}>
          <MapButton
            isMain
            icon="add-location"
            label="Add Sample"
            onPress={() => navigation.navigate('Capture', { projectId })}
          />
          <MapButton icon="my-location" label="Go to my position" onPress={showUserPosition} />
          <MapButton icon="zoom-out-map" label="Fit all" onPress={() => camera.showAll(visiblePoints)} />
        </View>
      </View>
      <View style={styles.cardSlot}>
        <View style={contentColumn}>
          {pins.selectedPoint && <SelectedSampleCard sampleUuid={pins.selectedPoint.id} tracker={tracker} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banners: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  buttonColumn: { gap: spacing.sm },
  // Above the scale bar and the longitude labels.
  cardSlot: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 60,
    pointerEvents: 'box-none',
  },
});
