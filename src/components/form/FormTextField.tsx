import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { FIELD_LABELS, getFieldError } from '@/services/samples/formValidation';
import type { SampleFormStore } from '@/stores/sampleFormStore';
import type { SampleTextField } from '@/types/sampleForm.types';

export interface FormTextFieldProps extends Partial<TextFieldProps> {
  store: SampleFormStore;
  field: SampleTextField;
}

export function FormTextField({ store, field, ...props }: FormTextFieldProps): ReactElement {
  const text = useStore(store, ({ form }) => form.texts[field]);
  const fieldError = useStore(
    store,
    ({ form, lookupErrors }) => getFieldError(form, field) ?? lookupErrors[field],
  );
  return (
    <TextField
      label={FIELD_LABELS[field]}
      value={text}
      onChangeText={(newText) => store.setTexts({ [field]: newText })}
      error={fieldError}
      {...props}
    />
  );
}
