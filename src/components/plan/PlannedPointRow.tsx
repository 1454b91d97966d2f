import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { OffsetText } from '@/components/map/MapCard';
import { useSetting } from '@/hooks/useSetting';
import type { PositionTracker } from '@/services/location/positionTracker';
import { getPointStatus } from '@/services/plan/plannedPoints';
import { colors } from '@/theme/colors';
import type { PlannedPointEntry, PlannedPointStatus } from '@/types/plan.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

const STATUS_ICONS: Record<PlannedPointStatus, { name: IconName; color: string }> = {
  pending: { name: 'radio-button-unchecked', color: colors.text },
  sampled: { name: 'check-circle', color: colors.success },
  skipped: { name: 'block', color: colors.textMuted },
};

interface PlannedPointRowProps {
  point: PlannedPointEntry;
  tracker: PositionTracker;
  onPress: () => void;
}

export function PlannedPointRow({ point, tracker, onPress }: PlannedPointRowProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const status = getPointStatus(point);
  return (
    <ListRow onPress={onPress}>
      <Icon {...STATUS_ICONS[status]} />
      <View style={styles.labels}>
        <Row style={styles.title}>
          <AppText variant="heading" style={styles.pointId}>
            {point.pointId}
          </AppText>
          <OffsetText tracker={tracker} target={point} />
        </Row>
        <AppText variant="caption" color={colors.textMuted} numberOfLines={2}>
          {status === 'skipped' ? point.skipReason : formatCoordinates(point, coordFormat)}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
  title: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  pointId: { flexShrink: 1 },
});
