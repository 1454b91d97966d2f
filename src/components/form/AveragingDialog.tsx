import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { LocationAccessBanner } from '@/components/location/LocationAccessBanner';
import { PositionComparison } from '@/components/location/PositionComparison';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useAveraging } from '@/hooks/useAveraging';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { colors } from '@/theme/colors';
import type { SamplePosition } from '@/types/sample.types';

const DURATION_CHOICES = [10, 30, 60].map((seconds) => ({ value: seconds, label: `${seconds} s` }));

interface AveragingDialogProps {
  onAccept: (position: SamplePosition) => void;
  onClose: () => void;
}

export function AveragingDialog({ onAccept, onClose }: AveragingDialogProps): ReactElement {
  const tracker = usePositionTracker({ isEnabled: true, shouldRequestPermission: true });
  const [durationS, setDurationS] = useState(30);
  const { phase, remainingS, average, startAveraging } = useAveraging(tracker, durationS);
  const hasResult = phase === 'finished' && average !== null;
  const canStart = phase !== 'running' && !hasResult;

  function confirmStep(): void {
    if (!hasResult) return startAveraging();
    onAccept(average.position);
    onClose();
  }

  return (
    <Dialog
      title="Average position"
      isPersistent
      onDismiss={onClose}
      actions={
        <ConfirmActions
          label={canStart ? 'Start' : 'Use average'}
          isDisabled={phase === 'running'}
          onConfirm={confirmStep}
          onCancel={onClose}
        />
      }
    >
      <LocationAccessBanner tracker={tracker} />
      {phase === 'finished' && !average && (
        <Banner message="No GPS fix arrived. Stand under open sky and start again." />
      )}
      {canStart ? (
        <>
          <AppText color={colors.textMuted}>
            Hold the phone still over the sample while it collects fixes.
          </AppText>
          <ChoiceChips
            label="Collect for"
            choices={DURATION_CHOICES}
            value={durationS}
            onChange={setDurationS}
          />
        </>
      ) : (
        <>
          <AppText variant="bodyStrong">
            {hasResult ? 'Finished' : `Hold still · ${remainingS} s left`}
          </AppText>
          <ProgressBar label="Averaging" fraction={1 - remainingS / durationS} />
          <Card>
            <LabelValueRow
              label="Fixes"
              value={`${average?.usedCount ?? 0} used, ${average?.droppedCount ?? 0} dropped`}
            />
            <LabelValueRow label="Spread" value={average ? `${average.spreadM} m` : '—'} />
          </Card>
          {average && <PositionComparison positions={[{ label: 'Average', position: average.position }]} />}
        </>
      )}
    </Dialog>
  );
}
