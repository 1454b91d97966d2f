import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { useSetting } from '@/hooks/useSetting';
import { formatAccuracy, isAccuracyLow } from '@/services/location/fixRules';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface AccuracyBadgeProps {
  accuracyM: number | null;
  isStale?: boolean;
}

export function AccuracyBadge({ accuracyM, isStale = false }: AccuracyBadgeProps): ReactElement | null {
  const accuracyWarnM = useSetting('accuracyWarnM');
  if (accuracyM === null) return null;
  const isLow = isAccuracyLow(accuracyM, accuracyWarnM);
  const color = isLow || isStale ? colors.highlight : colors.successOnPrimary;
  const currentIcon = isLow ? 'warning' : 'gps-fixed';
  return (
    <Row style={[styles.badge, { borderColor: color }]}>
      <Icon name={isStale ? 'gps-off' : currentIcon} size={16} color={color} />
      <AppText variant="label" color={color}>
        {formatAccuracy(accuracyM)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    borderWidth: 1,
    backgroundColor: colors.primary,
  },
});
