import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isFixStale } from '@/services/location/fixRules';
import type { PositionTracker } from '@/services/location/positionTracker';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { formatAge } from '@/utils/displayTime';

import { PositionReadout } from './PositionReadout';

/** The tracker's latest fix and its age, or the wait for one. For the navy ground. */
export function LivePosition({ tracker }: { tracker: PositionTracker }): ReactElement | null {
  const { fix, access } = useStore(tracker.store);
  const nowMs = useCurrentTime();

  if (fix) {
    const isStale = isFixStale(fix, nowMs);
    const status = isStale ? `GPS signal lost · last fix ${formatAge(nowMs - fix.receivedAtMs)}` : 'Live GPS';
    return <PositionReadout status={status} position={fix} isStale={isStale} />;
  }
  if (access === 'denied' || access === 'disabled') return null;
  return (
    <Row style={styles.waiting}>
      <ActivityIndicator aria-hidden color={colors.highlight} />
      <View style={styles.labels}>
        <AppText variant="heading" color={colors.textOnPrimary}>
          Waiting for GPS…
        </AppText>
        <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
          Stand under open sky. The first fix can take a minute.
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the readout, so that the form does not jump when the first fix arrives.
  waiting: { minHeight: 81, gap: spacing.md },
  labels: { flex: 1 },
});
