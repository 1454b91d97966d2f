import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/components/common/MeasuredView';
import { useServices } from '@/contexts/ServicesContext';
import { useBasemap } from '@/hooks/useBasemap';
import { useSetting } from '@/hooks/useSetting';
import { buildGridLines } from '@/services/map/coordinateGrid';
import { convertSampleToPin } from '@/services/map/mapPins';
import { buildGridOverlay, buildPinOverlay } from '@/services/map/overlays';
import { MAX_ZOOM } from '@/services/map/projection';
import { mapColors } from '@/theme/colors';
import type { MapMarker, ViewSize } from '@/types/map.types';
import type { SamplePoint } from '@/types/sample.types';

const ZOOM = 15;
const NO_MARKERS: MapMarker[] = [];

function MiniMap({ sample, size }: { sample: SamplePoint; size: ViewSize }): ReactElement | null {
  const { MapRenderer } = useServices();
  const basemap = useBasemap();
  const coordFormat = useSetting('coordFormat');
  const camera = useMemo(() => ({ center: sample, zoom: ZOOM }), [sample]);
  const overlays = useMemo(
    () => [
      buildGridOverlay(buildGridLines({ ...camera, ...size }, coordFormat)),
      buildPinOverlay([{ ...sample, members: [convertSampleToPin(sample)] }]),
    ],
    [camera, coordFormat, sample, size],
  );

  if (!basemap) return null;
  return (
    <MapRenderer
      key={`${sample.lat},${sample.lon}`}
      mapStyle={basemap.mapStyle}
      initialCamera={camera}
      maxZoom={MAX_ZOOM}
      overlays={overlays}
      markers={NO_MARKERS}
      isInteractive={false}
    />
  );
}

/** Fills its parent and lets every touch through to it. */
export function SampleMiniMap({ sample }: { sample: SamplePoint }): ReactElement {
  return (
    <View aria-hidden style={styles.map}>
      <MeasuredView>{(size) => <MiniMap sample={sample} size={size} />}</MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: mapColors.land },
});
