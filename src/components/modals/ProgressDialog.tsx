import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { colors } from '@/theme/colors';

import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** `percent` is null until the job reports progress. */
  progressStore: StoreApi<{ percent: number | null }>;
  /** Omitted for a job that cannot stop halfway. */
  onCancel?: () => void;
}

export function ProgressDialog({ title, progressStore, onCancel }: ProgressDialogProps): ReactElement {
  const { percent } = useStore(progressStore);
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelJob(): void {
    if (!onCancel) return;
    setIsCancelling(true);
    onCancel();
  }

  return (
    <Dialog
      title={title}
      isPersistent
      onDismiss={cancelJob}
      actions={
        onCancel && <Button variant="secondary" label="Cancel" isBusy={isCancelling} onPress={cancelJob} />
      }
    >
      {percent === null ? (
        <ActivityIndicator aria-label={title} color={colors.controlSelected} />
      ) : (
        <ProgressBar label={title} fraction={percent / 100} />
      )}
      <AppText variant="secondary" color={colors.textMuted}>
        Keep Lithopin open until this finishes.
      </AppText>
    </Dialog>
  );
}
