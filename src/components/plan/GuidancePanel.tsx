import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Row } from '@/components/common/Row';
import { AccuracyBadge } from '@/components/location/AccuracyBadge';
import { UserPositionRow } from '@/components/map/UserPositionRow';
import { useHaptic } from '@/hooks/useHaptic';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLiveFix } from '@/hooks/useLiveFix';
import { usePlannedPointActions } from '@/hooks/usePlannedPointActions';
import type { PositionTracker } from '@/services/location/positionTracker';
import { getGuidance } from '@/services/plan/guidance';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { MapPin } from '@/types/map.types';
import { formatBearing, formatLength } from '@/utils/geometry';

import { GuidanceArrow } from './GuidanceArrow';

interface GuidancePanelProps {
  projectId: string;
  target: MapPin;
  tracker: PositionTracker;
  onStop: () => void;
}

/** The map's footer during "Go to". Key it by the target, so that each target gives its own arrival haptic. */
export function GuidancePanel({ projectId, target, tracker, onStop }: GuidancePanelProps): ReactElement {
  const playHaptic = useHaptic();
  const { samplePoint, skipPoint } = usePlannedPointActions(projectId);
  const { fix, isStale } = useLiveFix(tracker);
  const guidance = fix && !isStale ? getGuidance(fix, target) : null;
  const point = { id: target.id, pointId: target.name };
  useKeepAwake(useIsFocused());

  const hasArrived = guidance?.hasArrived ?? false;
  const hasSignalledArrival = useRef(false);
  useEffect(() => {
    if (!hasArrived || hasSignalledArrival.current) return;
    hasSignalledArrival.current = true;
    playHaptic('success');
  }, [hasArrived, playHaptic]);

  return (
    <>
      <Row style={styles.readout}>
        <GuidanceArrow guidance={guidance} />
        <View style={styles.labels}>
          <AppText variant="label" color={hasArrived ? colors.success : colors.textMuted}>
            {hasArrived ? 'You are at' : 'To'} {target.name}
          </AppText>
          {fix && guidance ? (
            <Row style={styles.figures}>
              <View>
                <AppText variant="display" style={styles.distance}>
                  {formatLength(guidance.distanceM)}
                </AppText>
                {guidance.bearing !== null && (
                  <AppText variant="bodyStrong">{formatBearing(guidance.bearing)} true</AppText>
                )}
              </View>
              <AccuracyBadge accuracyM={fix.accuracyM} />
            </Row>
          ) : (
            <UserPositionRow tracker={tracker} />
          )}
        </View>
      </Row>
      <ButtonRow>
        <Button isCompact variant="secondary" label="Stop" onPress={onStop} />
        {target.kind === 'pending' && (
          <Button isCompact variant="secondary" label="Skip" onPress={() => skipPoint(point)} />
        )}
        {target.kind === 'pending' && (
          <Button isCompact icon="add-location" label="Sample here" onPress={() => samplePoint(point)} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { gap: spacing.md },
  labels: { flex: 1 },
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
  distance: { fontSize: 34, lineHeight: 40 },
});
