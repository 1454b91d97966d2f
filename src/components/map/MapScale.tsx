import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { placeGridLabels, type GridLine } from '@/services/map/coordinateGrid';
import { estimateLabelSize, type Box } from '@/services/map/labelPlacement';
import { getScaleBar } from '@/services/map/scaleBar';
import type { MapStore } from '@/stores/mapStore';
import { colors, mapColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import type { MapViewport } from '@/types/map.types';

const LABEL_HEIGHT = 17;
const LABEL_WIDTH = 100;
// The layers button at the top, and the scale bar and longitude labels at the bottom, cover the left edge.
const LEFT_EDGE_CLEARANCE = { top: 84, bottom: 60 };

/** Where the grid's labels are, so that pin labels stay clear of them. */
export function listGridLabelBoxes(gridLines: GridLine[], viewport: MapViewport): Box[] {
  const bottomStrip = {
    x: viewport.width / 2,
    y: viewport.height,
    width: viewport.width,
    height: 2 * (LABEL_HEIGHT + 2),
  };
  const latitudeBoxes = placeGridLabels(gridLines, viewport)
    .filter(({ axis }) => axis === 'lat')
    .map(({ text, offset }) => {
      const size = estimateLabelSize(text, textVariants.caption.fontSize);
      return { ...size, x: size.width / 2, y: offset - LABEL_HEIGHT / 2 };
    });
  return [bottomStrip, ...latitudeBoxes];
}

interface MapScaleProps {
  store: MapStore;
  restingViewport: MapViewport;
  gridLines: GridLine[];
}

/** The grid's labels and the scale bar, which follow the camera during a gesture. */
export function MapScale({ store, restingViewport, gridLines }: MapScaleProps): ReactElement {
  const viewport = { ...restingViewport, ...useStore(store, (state) => state.movingCamera) };
  const scaleBar = getScaleBar(viewport);
  const labels = placeGridLabels(gridLines, viewport).filter(({ axis, offset }) =>
    axis === 'lat'
      ? offset > LEFT_EDGE_CLEARANCE.top && offset < viewport.height - LEFT_EDGE_CLEARANCE.bottom
      : offset < viewport.width - LABEL_WIDTH / 2,
  );

  return (
    <View testID="map-scale" style={styles.layer}>
      {labels.map(({ axis, text, offset }, index) => (
        <AppText
          key={index}
          aria-hidden
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.label,
            axis === 'lat' ? { left: 2, top: offset - LABEL_HEIGHT } : { left: offset + 1, bottom: 2 },
          ]}
        >
          {text}
        </AppText>
      ))}
      <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      <AppText variant="tag" allowFontScaling={false} style={[styles.label, styles.scaleLabel]}>
        {scaleBar.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    paddingHorizontal: 3,
    borderRadius: 3,
    backgroundColor: mapColors.labelGround,
  },
  scaleBar: {
    position: 'absolute',
    left: spacing.md,
    bottom: 28,
    height: 8,
    borderWidth: 2,
    borderTopWidth: 0,
    backgroundColor: mapColors.labelGround,
    borderColor: colors.primary,
  },
  scaleLabel: { left: spacing.lg, bottom: 36 },
});
