import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@/hooks/useDialogs';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import type { MapCameraControls } from '@/hooks/useMapCamera';
import type { PositionTracker } from '@/services/location/positionTracker';
import type { Box } from '@/services/map/labelPlacement';
import type { MapStore } from '@/stores/mapStore';
import { spacing } from '@/theme/metrics';
import type { MapPin, ViewSize } from '@/types/map.types';

import { LayersDialog } from './LayersDialog';
import { MAP_BUTTON_SIZE, MapButton } from './MapButton';

/** Where the buttons are, so that pin labels stay out from under them. */
export function listButtonBoxes(view: ViewSize): Box[] {
  const width = MAP_BUTTON_SIZE + spacing.md;
  const columnHeight = 3 * (MAP_BUTTON_SIZE + spacing.sm) + spacing.xs;
  return [
    { x: width / 2, y: width / 2, width, height: width },
    { x: view.width - width / 2, y: columnHeight / 2, width, height: columnHeight },
  ];
}

interface MapButtonsProps {
  projectId: string;
  pins: MapPin[];
  camera: Pick<MapCameraControls, 'showSiteMap' | 'showAll' | 'showPosition'>;
  store: MapStore;
  tracker: PositionTracker;
  /** Banners, between the two columns of buttons. */
  children: ReactNode;
}

export function MapButtons({
  projectId,
  pins,
  camera,
  store,
  tracker,
  children,
}: MapButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { showDialog, showMessage } = useDialogs();
  const enableLocation = useEnableLocation(tracker);

  function showUserPosition(): void {
    const { fix, access } = tracker.store.getState();
    if (access === 'undetermined' || access === 'denied' || access === 'disabled') enableLocation();
    else if (fix) camera.showPosition(fix);
    else showMessage('No position yet', 'Stand under open sky. The first fix can take a minute.');
  }

  const showLayers = (): void =>
    showDialog((close) => (
      <LayersDialog
        store={store}
        kinds={new Set(pins.map((pin) => pin.kind))}
        onSiteMapChosen={camera.showSiteMap}
        onClose={close}
      />
    ));
  const showAllPins = (): void =>
    camera.showAll(pins.filter((pin) => !store.getState().hiddenKinds.includes(pin.kind)));

  return (
    <View style={styles.controls}>
      <MapButton icon="layers" label="Layers" onPress={showLayers} />
      <View style={styles.banners}>{children}</View>
      <View style={styles.buttonColumn}>
        <MapButton
          isMain
          icon="add-location"
          label="Add Sample"
          onPress={() => navigation.navigate('Capture', { projectId })}
        />
        <MapButton icon="my-location" label="Go to my position" onPress={showUserPosition} />
        <MapButton icon="zoom-out-map" label="Fit all" onPress={showAllPins} />
      </View>
    </View>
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
});
