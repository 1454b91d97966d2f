import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useSaveSample } from '@/hooks/useSaveSample';
import { FIELD_LABELS, findInvalidField } from '@/services/samples/formValidation';
import type { SampleFormProps, SampleFormState } from '@/stores/sampleFormStore';
import { colors } from '@/theme/colors';

/** Why Save is disabled. The cause may be scrolled out of view, so the bar names it. */
function getBlockingReason(state: SampleFormState, hasLiveFix: boolean): string | null {
  const { form } = state;
  if (!form.isManual && !form.fixedPosition && !form.initialFix && !hasLiveFix) {
    return 'Save needs a GPS fix or manual coordinates';
  }
  const invalidField = findInvalidField(form) ?? (state.isSampleIdDuplicate ? 'sampleId' : undefined);
  if (invalidField)
    return `${form.texts[invalidField] === '' ? 'Fill in' : 'Correct'} ${FIELD_LABELS[invalidField]} to save`;
  return state.pendingPhotoCount > 0 ? 'Processing photos…' : null;
}

export function SaveActions({ store }: SampleFormProps): ReactElement {
  const { saveForm, isSaving, errorMessage } = useSaveSample(store);
  const hasLiveFix = useStore(store.tracker.store, ({ fix }) => fix !== null);
  const blockingReason = useStore(store, (state) => getBlockingReason(state, hasLiveFix));
  return (
    <>
      {errorMessage !== null && <Banner severity="error" message={`Not saved. ${errorMessage}`} />}
      {blockingReason !== null && (
        <AppText variant="secondary" color={colors.textMuted} style={styles.reason}>
          {blockingReason}
        </AppText>
      )}
      <Button
        icon="check"
        label="Save"
        isDisabled={blockingReason !== null}
        isBusy={isSaving}
        onPress={saveForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
});
