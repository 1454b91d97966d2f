import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { AccuracyBadge } from '@/components/location/AccuracyBadge';
import { SampleMiniMap } from '@/components/map/SampleMiniMap';
import { useSetting } from '@/hooks/useSetting';
import { POSITION_SOURCE_LABELS } from '@/services/samples/sampleLabels';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Sample } from '@/types/sample.types';
import { formatAltitude, formatCoordinates } from '@/utils/coordinateFormat';

interface SampleLocationCardProps {
  sample: Sample;
  onMapPress: () => void;
}

export function SampleLocationCard({ sample, onMapPress }: SampleLocationCardProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const source = POSITION_SOURCE_LABELS[sample.positionSource];
  return (
    <Card style={styles.card}>
      <Touchable aria-label="Show on map" onPress={onMapPress} style={styles.map}>
        <SampleMiniMap sample={sample} />
      </Touchable>
      <View style={styles.labels}>
        <AppText variant="heading" selectable>
          {formatCoordinates(sample, coordFormat, '\n')}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted}>
          {sample.altitude === null ? source : `${source} · ${formatAltitude(sample.altitude)} altitude`}
        </AppText>
        <AccuracyBadge accuracyM={sample.accuracyM} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0, gap: 0, overflow: 'hidden' },
  map: { flex: 2, minHeight: 124 },
  labels: {
    flex: 3,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
