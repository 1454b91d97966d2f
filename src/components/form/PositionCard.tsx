import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { LivePosition } from '@/components/location/LivePosition';
import { LocationAccessBanner } from '@/components/location/LocationAccessBanner';
import { PositionReadout } from '@/components/location/PositionReadout';
import { useDialogs } from '@/hooks/useDialogs';
import { POSITION_SOURCE_LABELS } from '@/services/samples/sampleLabels';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';
import type { SamplePosition } from '@/types/sample.types';

import { RecaptureDialog } from './RecaptureDialog';

export function PositionCard({ store }: SampleFormProps): ReactElement {
  const { showDialog } = useDialogs();
  const isManual = useStore(store, ({ form }) => form.isManual);
  const fixedPosition = useStore(store, ({ form }) => form.fixedPosition);
  const resumedFix = useStore(store, ({ form }) => (form.isResumed ? form.initialFix : null));
  const access = useStore(store.tracker.store, (state) => state.access);

  const showRecaptureDialog = (oldPosition: SamplePosition): void =>
    showDialog((close) => (
      <RecaptureDialog oldPosition={oldPosition} onAccept={store.setFixedPosition} onClose={close} />
    ));

  return (
    <View style={styles.ground}>
      <View style={styles.column}>
        <Card tone="onPrimary" style={styles.card}>
          <LocationAccessBanner access={access} />
          {!isManual && !fixedPosition && !resumedFix && <LivePosition tracker={store.tracker} />}
          {!isManual && !fixedPosition && resumedFix && (
            <PositionReadout status="Where you started this sample" position={resumedFix} />
          )}
          {!isManual && fixedPosition && (
            <PositionReadout
              status={`${POSITION_SOURCE_LABELS[fixedPosition.positionSource]} position`}
              position={fixedPosition}
            />
          )}
          {fixedPosition && (
            <Button
              variant="onPrimary"
              icon="my-location"
              label="Re-capture position"
              onPress={() => showRecaptureDialog(fixedPosition)}
            />
          )}
          <SwitchRow
            tone="onPrimary"
            label="Manual coordinates"
            value={isManual}
            onChange={(value) => store.applyInput({ isManual: value })}
          />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.primary, paddingBottom: spacing.lg },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  card: { paddingBottom: spacing.xs },
});
