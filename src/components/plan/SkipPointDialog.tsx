import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { TextField } from '@/components/common/TextField';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { useSubmit } from '@/hooks/useSubmit';
import { setSkipReason } from '@/services/plan/plannedPoints';
import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import { cleanText } from '@/utils/text';

const COMMON_REASONS = ['No access', 'Disturbed ground', 'Nothing to sample', 'Unsafe'].map((label) => ({
  value: label,
  label,
}));

interface SkipPointDialogProps {
  pointUuid: string;
  pointId: string;
  onClose: () => void;
}

export function SkipPointDialog({ pointUuid, pointId, onClose }: SkipPointDialogProps): ReactElement {
  const services = useServices();
  const [reason, setReason] = useState('');
  const { submit, isSubmitting, errorMessage } = useSubmit('The point could not be skipped. Try again.');
  const reasonError = checkTextLength('Reason', reason, TEXT_LIMITS.singleLine);

  async function skipPoint(): Promise<void> {
    await setSkipReason(services, pointUuid, cleanText(reason));
    onClose();
  }

  return (
    <Dialog
      title={`Skip ${pointId}?`}
      isPersistent
      onDismiss={onClose}
      actions={
        <ConfirmActions
          label="Skip"
          isDisabled={cleanText(reason) === '' || reasonError !== undefined}
          isBusy={isSubmitting}
          onConfirm={() => submit(skipPoint)}
          onCancel={onClose}
        />
      }
    >
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <TextField label="Reason" value={reason} onChangeText={setReason} error={reasonError} />
      <ChoiceChips
        label="Common reasons"
        isLabelHidden
        choices={COMMON_REASONS}
        value={reason}
        onChange={setReason}
      />
    </Dialog>
  );
}
