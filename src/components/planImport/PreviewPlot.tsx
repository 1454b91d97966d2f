import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MeasuredView } from '@/components/common/MeasuredView';
import { PointPlot } from '@/components/map/PointPlot';
import { useSetting } from '@/hooks/useSetting';
import type { ImportPreview, ImportedPoint } from '@/services/planImport/planImport.types';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';
import { formatCoordinates } from '@/utils/coordinateFormat';
import { formatCount } from '@/utils/text';

// More dots than this only overlap in so small a plot.
const MAX_PLOTTED_POINT_COUNT = 2000;
// The same in every state, so that a focused field below does not move when the preview arrives.
const CARD_MIN_HEIGHT = 196;

interface PreviewPlotProps {
  preview: ImportPreview | null;
  /** Shown while there is no preview. */
  message: string | null;
}

function PlotMessage({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" style={styles.message}>
      <Icon name="not-listed-location" size={36} color={colors.highlight} />
      <AppText color={colors.textOnPrimary} style={styles.messageText}>
        {message}
      </AppText>
    </View>
  );
}

function PlotWithCaption({ points }: { points: ImportedPoint[] }): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const [firstPoint] = points;
  if (!firstPoint) return <PlotMessage message="No points can be imported. The causes are listed below." />;
  const stride = Math.ceil(points.length / MAX_PLOTTED_POINT_COUNT);
  const plottedPoints = points.filter((_, index) => index % stride === 0);
  return (
    <>
      <View style={styles.plot}>
        <MeasuredView>{(size) => <PointPlot points={plottedPoints} size={size} />}</MeasuredView>
      </View>
      <View>
        <AppText variant="heading" color={colors.textOnPrimary}>
          {formatCount(points.length, 'point')}
        </AppText>
        <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
          {`“${firstPoint.pointId}” is at ${formatCoordinates(firstPoint, coordFormat)}`}
        </AppText>
      </View>
    </>
  );
}

export const PreviewPlot = memo(function PreviewPlot({ preview, message }: PreviewPlotProps): ReactElement {
  return (
    <View style={styles.card}>
      {preview && <PlotWithCaption points={[...preview.newPoints, ...preview.existingPoints]} />}
      {message !== null && <PlotMessage message={message} />}
      {!preview && message === null && (
        <ActivityIndicator aria-label="Loading" color={colors.textOnPrimaryMuted} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_MIN_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
  },
  plot: { height: 120, borderRadius: RADIUS / 2, backgroundColor: colors.surfaceOnPrimary },
  message: { alignItems: 'center', gap: spacing.sm },
  messageText: { textAlign: 'center' },
});
