import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSubmit } from '@/hooks/useSubmit';

import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface FileActionsProps {
  path: string;
  mimeType: string;
  shareLabel?: string;
  /** Runs after the share sheet closes or the file is saved. The system does not tell whether a shared file was sent. */
  onDelivered?: () => Promise<void>;
}

/** The two ways for a finished file to leave the app. */
export function FileActions({
  path,
  mimeType,
  shareLabel = 'Share',
  onDelivered,
}: FileActionsProps): ReactElement {
  const { shareFile, saveToDevice } = useServices().fileSharer;
  const { showToast } = useDialogs();
  const { submit, isSubmitting, errorMessage } = useSubmit('The file did not leave the app. Try again.');

  async function openShareSheet(): Promise<void> {
    await shareFile(path, mimeType);
    await onDelivered?.();
  }

  async function saveCopy(): Promise<void> {
    if ((await saveToDevice?.(path, mimeType)) !== 'saved') return;
    showToast('Saved to device');
    await onDelivered?.();
  }

  return (
    <>
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <ButtonRow>
        {saveToDevice && (
          <Button
            variant="secondary"
            label="Save to device"
            isDisabled={isSubmitting}
            onPress={() => submit(saveCopy)}
          />
        )}
        <Button
          icon="ios-share"
          label={shareLabel}
          isBusy={isSubmitting}
          onPress={() => submit(openShareSheet)}
        />
      </ButtonRow>
    </>
  );
}
