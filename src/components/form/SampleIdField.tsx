import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { VERBATIM_INPUT } from '@/components/common/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { DUPLICATE_SAMPLE_ID_MESSAGE, isSampleIdUsed } from '@/services/samples/sampleIds';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { fontFamilies } from '@/theme/typography';
import { logError } from '@/utils/errors';

import { FormTextField } from './FormTextField';

export function SampleIdField({ store }: SampleFormProps): ReactElement {
  const services = useServices();
  const sampleId = useStore(store, ({ form }) => form.texts.sampleId);
  const isDuplicate = useStore(store, (state) => state.isSampleIdDuplicate);

  // Early feedback only: saveSample enforces the rule.
  useEffect(() => {
    isSampleIdUsed(services, { ...store.getState().form, sampleId }).then(
      (isSampleIdDuplicate) => {
        if (store.getState().form.texts.sampleId === sampleId) store.setState({ isSampleIdDuplicate });
      },
      (error: unknown) => logError('isSampleIdUsed', error),
    );
  }, [services, store, sampleId]);

  return (
    <FormTextField
      {...VERBATIM_INPUT}
      store={store}
      field="sampleId"
      autoCapitalize="characters"
      error={isDuplicate ? DUPLICATE_SAMPLE_ID_MESSAGE : undefined}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold },
});
