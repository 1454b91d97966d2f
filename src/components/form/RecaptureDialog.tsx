import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LivePosition } from '@/components/location/LivePosition';
import { LocationAccessBanner } from '@/components/location/LocationAccessBanner';
import { PositionComparison } from '@/components/location/PositionComparison';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useLiveFix } from '@/hooks/useLiveFix';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { convertFixToPosition } from '@/services/location/fixRules';
import { colors } from '@/theme/colors';
import type { SamplePosition } from '@/types/sample.types';
import { formatLength, measureDistanceM } from '@/utils/geometry';

interface RecaptureDialogProps {
  oldPosition: SamplePosition;
  onAccept: (position: SamplePosition) => void;
  onClose: () => void;
}

export function RecaptureDialog({ oldPosition, onAccept, onClose }: RecaptureDialogProps): ReactElement {
  const tracker = usePositionTracker({ isEnabled: true, shouldRequestPermission: true });
  const { fix, isStale } = useLiveFix(tracker);
  const currentFix = isStale ? null : fix;

  function acceptFix(): void {
    if (currentFix) onAccept(convertFixToPosition(currentFix));
    onClose();
  }

  return (
    <Dialog
      title="Re-capture position"
      onDismiss={onClose}
      actions={
        <ConfirmActions
          label="Use new position"
          isDisabled={!currentFix}
          onConfirm={acceptFix}
          onCancel={onClose}
        />
      }
    >
      <PositionComparison positions={[{ label: 'Old position', position: oldPosition }]} />
      <Card style={styles.liveCard}>
        <LocationAccessBanner tracker={tracker} />
        <LivePosition tracker={tracker} />
      </Card>
      {currentFix && (
        <AppText variant="bodyStrong">
          The new position is {formatLength(measureDistanceM(oldPosition, currentFix))} from the old one.
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  liveCard: { backgroundColor: colors.primary, borderColor: colors.primary },
});
