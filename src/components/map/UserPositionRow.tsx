import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { AccuracyBadge } from '@/components/location/AccuracyBadge';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import { useLiveFix } from '@/hooks/useLiveFix';
import { useSetting } from '@/hooks/useSetting';
import type { LocationAccess, PositionTracker } from '@/services/location/positionTracker';
import { colors } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { formatCoordinates } from '@/utils/coordinateFormat';

const BLOCKED_STATES: Partial<Record<LocationAccess, { message: string; actionLabel: string }>> = {
  undetermined: { message: 'Not shown yet', actionLabel: 'Allow location' },
  denied: { message: 'Location access is off', actionLabel: 'Settings' },
  disabled: { message: 'Location is switched off', actionLabel: 'Settings' },
};

/** The map's footer: the live position and its accuracy, or why there is none. */
export function UserPositionRow({ tracker }: { tracker: PositionTracker }): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const enableLocation = useEnableLocation(tracker);
  const { fix, isStale } = useLiveFix(tracker);
  const blockedState = BLOCKED_STATES[useStore(tracker.store, (state) => state.access)];
  return (
    <Row style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="caption" color={colors.textMuted}>
          {isStale && !blockedState ? 'GPS signal lost · last position' : 'Your position'}
        </AppText>
        <AppText variant="control">
          {blockedState?.message ?? (fix ? formatCoordinates(fix, coordFormat) : 'Waiting for GPS…')}
        </AppText>
      </View>
      {blockedState ? (
        <Button variant="text" label={blockedState.actionLabel} onPress={enableLocation} />
      ) : (
        fix && <AccuracyBadge accuracyM={fix.accuracyM} isStale={isStale} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  labels: { flex: 1 },
});
