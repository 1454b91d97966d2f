import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useSaveSample } from '@/hooks/useSaveSample';
import { FIELD_LABELS, SAMPLE_TEXT_FIELDS, findInvalidField } from '@/services/samples/formValidation';
import type { SampleFormProps, SampleFormState } from '@/stores/sampleFormStore';
import { colors } from '@/theme/colors';
import type { SampleForm } from '@/types/sampleForm.types';

// After "Save and next", an untouched form cannot be saved for this long, so a double tap makes one sample.
const REPEAT_GUARD_MS = 2000;

/** Why Save is disabled. The cause may be scrolled out of view, so the bar names it. */
function getBlockingReason(
  { form, lookupErrors, pendingPhotoCount }: SampleFormState,
  hasLiveFix: boolean,
): string | null {
  if (!form.isManual && !form.fixedPosition && !form.initialFix && !hasLiveFix) {
    return 'Save needs a GPS fix or manual coordinates';
  }
  const invalidField =
    findInvalidField(form) ?? SAMPLE_TEXT_FIELDS.find((field) => lookupErrors[field] !== undefined);
  if (invalidField)
    return `${form.texts[invalidField] === '' ? 'Fill in' : 'Correct'} “${FIELD_LABELS[invalidField]}” to save`;
  if (form.isManual && form.entryFormat === 'utm' && form.hemisphere === null)
    return 'Choose the hemisphere to save';
  return pendingPhotoCount > 0 ? 'Processing photos…' : null;
}

interface SaveActionsProps extends SampleFormProps {
  previousSampleId: string | null;
  onNextForm: (form: SampleForm, savedSampleId: string) => void;
}

export function SaveActions({ store, previousSampleId, onNextForm }: SaveActionsProps): ReactElement {
  const { saveAndClose, saveAndContinue, isSaving, errorMessage } = useSaveSample(store, onNextForm);
  const hasLiveFix = useStore(store.tracker.store, ({ fix }) => fix !== null);
  const blockingReason = useStore(store, (state) => getBlockingReason(state, hasLiveFix));
  const isUntouched = useStore(store, ({ form }) => form.firstInput === null);
  const [isGuarded, setIsGuarded] = useState(previousSampleId !== null);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), REPEAT_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  const isDisabled = blockingReason !== null || (isGuarded && isUntouched);
  return (
    <>
      {errorMessage !== null && <Banner severity="error" message={`Not saved. ${errorMessage}`} />}
      {previousSampleId !== null && isUntouched && (
        <Banner severity="success" message={`${previousSampleId} saved`} />
      )}
      {blockingReason !== null && (
        <AppText variant="secondary" color={colors.textMuted} style={styles.reason}>
          {blockingReason}
        </AppText>
      )}
      <ButtonRow>
        {store.getState().form.mode === 'capture' && (
          <Button
            variant="secondary"
            label="Save and next"
            isDisabled={isDisabled || isSaving}
            onPress={saveAndContinue}
          />
        )}
        <Button
          icon="check"
          label="Save"
          isDisabled={isDisabled}
          isBusy={isSaving}
          onPress={saveAndClose}
          style={styles.save}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
  save: { minWidth: 150 },
});
