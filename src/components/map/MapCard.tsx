import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLiveFix } from '@/hooks/useLiveFix';
import type { PositionTracker } from '@/services/location/positionTracker';
import { colors } from '@/theme/colors';
import { floatingShadow } from '@/theme/metrics';
import type { Coordinates } from '@/types/geo.types';
import { formatOffset } from '@/utils/geometry';

/** A card that floats over the foot of the map. */
export function MapCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

/** The distance and true bearing from the user to `target`. */
export function OffsetText({
  tracker,
  target,
}: {
  tracker: PositionTracker;
  target: Coordinates;
}): ReactElement | null {
  const { fix, isStale } = useLiveFix(tracker);
  if (!fix || isStale) return null;
  return (
    <AppText variant="secondary" color={colors.textMuted}>
      {formatOffset(fix, target)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { ...floatingShadow, borderWidth: 0 },
});
