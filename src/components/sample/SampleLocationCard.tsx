import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { AccuracyBadge } from '@/components/location/AccuracyBadge';
import { useSetting } from '@/hooks/useSetting';
import { POSITION_SOURCE_LABELS } from '@/services/samples/sampleLabels';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Sample } from '@/types/sample.types';
import { formatAltitude, getCoordinateParts } from '@/utils/coordinateFormat';

export function SampleLocationCard({ sample }: { sample: Sample }): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const source = POSITION_SOURCE_LABELS[sample.positionSource];
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="heading" selectable>
          {getCoordinateParts(sample, coordFormat)
            .map((part) => part.text)
            .join('\n')}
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
  labels: {
    flex: 3,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
