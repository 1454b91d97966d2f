import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Row } from '@/components/common/Row';
import { Tag } from '@/components/common/Tag';
import { MapCard, OffsetText } from '@/components/map/MapCard';
import { usePlannedPointActions } from '@/hooks/usePlannedPointActions';
import type { PositionTracker } from '@/services/location/positionTracker';
import { PIN_KIND_LABELS } from '@/services/map/mapPins';
import { colors } from '@/theme/colors';
import type { MapPin } from '@/types/map.types';

interface PlannedPointCardProps {
  projectId: string;
  pin: MapPin;
  tracker: PositionTracker;
  onGoTo: () => void;
}

export function PlannedPointCard({ projectId, pin, tracker, onGoTo }: PlannedPointCardProps): ReactElement {
  const { samplePoint, skipPoint, unskipPoint } = usePlannedPointActions(projectId);
  const point = { id: pin.id, pointId: pin.name };
  return (
    <MapCard>
      <View>
        <Row>
          <AppText variant="heading" style={styles.name}>
            {pin.name}
          </AppText>
          <Tag isOutlined label={PIN_KIND_LABELS[pin.kind]} color={colors.text} />
        </Row>
        <OffsetText tracker={tracker} target={pin} />
      </View>
      {pin.kind === 'pending' ? (
        <ButtonRow>
          <Button isCompact variant="secondary" label="Skip" onPress={() => skipPoint(point)} />
          <Button isCompact variant="secondary" label="Sample here" onPress={() => samplePoint(point)} />
          <Button isCompact icon="near-me" label="Go to" onPress={onGoTo} />
        </ButtonRow>
      ) : (
        <Button isCompact variant="secondary" label="Make pending" onPress={() => unskipPoint(point)} />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
