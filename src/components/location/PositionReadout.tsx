import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Row } from '@/components/common/Row';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSetting } from '@/hooks/useSetting';
import { formatAccuracy, isAccuracyLow } from '@/services/location/fixRules';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { SamplePosition } from '@/types/sample.types';
import { formatAltitude, getCoordinateParts } from '@/utils/coordinateFormat';

import { AccuracyBadge } from './AccuracyBadge';

interface PositionReadoutProps {
  status: string;
  position: Omit<SamplePosition, 'positionSource'>;
  isStale?: boolean;
}

/** A position in large figures on the navy ground, with the low-accuracy warning. */
export function PositionReadout({ status, position, isStale = false }: PositionReadoutProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const accuracyWarnM = useSetting('accuracyWarnM');
  const narrowStyle = useIsNarrow() && styles.smallValue;
  const { altitude, accuracyM } = position;
  const parts = [
    ...getCoordinateParts(position, coordFormat),
    { label: 'Altitude', text: altitude === null ? '—' : formatAltitude(altitude) },
  ];
  return (
    <>
      <Row>
        <AppText
          variant="secondary"
          color={isStale ? colors.highlight : colors.textOnPrimaryMuted}
          style={styles.status}
        >
          {status}
        </AppText>
        <AccuracyBadge accuracyM={accuracyM} isStale={isStale} />
      </Row>
      <View style={styles.parts}>
        {parts.map(({ label, text }) => (
          <View key={label}>
            <AppText variant="caption" color={colors.textOnPrimaryMuted}>
              {label}
            </AppText>
            <AppText
              variant="heading"
              color={colors.textOnPrimary}
              style={[coordFormat === 'dd' && styles.largeValue, narrowStyle]}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {accuracyM !== null && isAccuracyLow(accuracyM, accuracyWarnM) && (
        <Banner message={`Low GPS accuracy (${formatAccuracy(accuracyM)})`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  smallValue: { fontSize: 15, lineHeight: 22 },
  largeValue: { fontSize: 19, lineHeight: 26 },
});
