import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VERBATIM_INPUT } from '@/components/common/TextField';
import { useLookupError } from '@/hooks/useFormLookup';
import { DUPLICATE_SAMPLE_ID_MESSAGE, isSampleIdUsed } from '@/services/samples/sampleIds';
import type { ServiceContext } from '@/services/serviceContext';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { fontFamilies } from '@/theme/typography';
import type { SampleForm } from '@/types/sampleForm.types';

import { FormTextField } from './FormTextField';

async function findDuplicateError(context: ServiceContext, form: SampleForm): Promise<string | undefined> {
  return (await isSampleIdUsed(context, { ...form, sampleId: form.texts.sampleId }))
    ? DUPLICATE_SAMPLE_ID_MESSAGE
    : undefined;
}

export function SampleIdField({ store }: SampleFormProps): ReactElement {
  useLookupError(store, 'sampleId', findDuplicateError);
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      store={store}
      field="sampleId"
      autoCapitalize="characters"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold },
});
