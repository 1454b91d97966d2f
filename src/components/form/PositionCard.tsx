import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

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
import type { SampleForm } from '@/types/sampleForm.types';

import { AveragingDialog } from './AveragingDialog';
import { RecaptureDialog } from './RecaptureDialog';

/** What the card shows in place of the live fix, if anything. */
function getHeldPosition(form: SampleForm): {
  status: string;
  position: Omit<SamplePosition, 'positionSource'> | null;
} {
  const { mode, fixedPosition, copiedFromSampleId, isResumed, initialFix } = form;
  if (!fixedPosition)
    return { status: 'Where you started this sample', position: isResumed ? initialFix : null };
  if (copiedFromSampleId !== null)
    return { status: `Position copied from ${copiedFromSampleId}`, position: fixedPosition };
  const source = mode === 'edit' ? POSITION_SOURCE_LABELS[fixedPosition.positionSource] : 'Averaged';
  return { status: `${source} position`, position: fixedPosition };
}

export function PositionCard({ store }: SampleFormProps): ReactElement {
  const { showDialog } = useDialogs();
  const { mode } = store.getState().form;
  const isManual = useStore(store, ({ form }) => form.isManual);
  const fixedPosition = useStore(store, ({ form }) => form.fixedPosition);
  const { status, position } = useStore(
    store,
    useShallow(({ form }) => getHeldPosition(form)),
  );
  const access = useStore(store.tracker.store, (state) => state.access);
  const canAverage = !isManual && access !== 'denied' && access !== 'disabled';

  const showRecaptureDialog = (oldPosition: SamplePosition): void =>
    showDialog((close) => (
      <RecaptureDialog oldPosition={oldPosition} onAccept={store.setFixedPosition} onClose={close} />
    ));
  const showAveragingDialog = (): void =>
    showDialog((close) => <AveragingDialog onAccept={store.setFixedPosition} onClose={close} />);

  return (
    <View style={styles.ground}>
      <View style={styles.column}>
        <Card tone="onPrimary" style={styles.card}>
          {!fixedPosition && <LocationAccessBanner tracker={store.tracker} />}
          {!isManual &&
            (position ? (
              <PositionReadout status={status} position={position} />
            ) : (
              <LivePosition tracker={store.tracker} />
            ))}
          <View style={styles.controls}>
            {fixedPosition && mode === 'edit' && (
              <Button
                isCompact
                style={styles.button}
                variant="onPrimary"
                label="Re-capture position"
                onPress={() => showRecaptureDialog(fixedPosition)}
              />
            )}
            {fixedPosition && mode === 'capture' && (
              <Button
                isCompact
                style={styles.button}
                variant="onPrimary"
                icon="my-location"
                label="Use live GPS"
                onPress={store.switchToLiveFix}
              />
            )}
            {canAverage && (
              <Button
                isCompact
                style={styles.button}
                variant="onPrimary"
                label="Average position"
                onPress={showAveragingDialog}
              />
            )}
            <View style={styles.manualSwitch}>
              <SwitchRow
                tone="onPrimary"
                label="Manual coordinates"
                value={isManual}
                onChange={(value) => store.applyInput({ isManual: value })}
              />
            </View>
          </View>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.primary, paddingBottom: spacing.lg },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  card: { paddingBottom: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  button: { flexGrow: 1 },
  // Narrow enough to share a row with one button, where its label takes two lines.
  manualSwitch: { flexGrow: 1, flexBasis: 164 },
});
