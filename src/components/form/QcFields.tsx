import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { VERBATIM_INPUT } from '@/components/common/TextField';
import { useFormLookup, useLookupError } from '@/hooks/useFormLookup';
import { listLikelyOriginals, resolveOriginal } from '@/services/samples/qcLinks';
import { QC_ROLE_LABELS } from '@/services/samples/sampleLabels';
import type { ServiceContext } from '@/services/serviceContext';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import type { SampleForm } from '@/types/sampleForm.types';

import { SuggestedTextField } from './SuggestedTextField';

const ROLE_CHOICES = listChoices(QC_ROLE_LABELS);

async function findOriginalError(context: ServiceContext, form: SampleForm): Promise<string | undefined> {
  return (await resolveOriginal(context, form)).error;
}

export function QcFields({ store }: SampleFormProps): ReactElement {
  const selectedRole = useStore(store, ({ form }) => form.qcRole);
  const likelyOriginals = useFormLookup(store, listLikelyOriginals);
  useLookupError(store, 'originalSampleId', findOriginalError);
  return (
    <>
      <ChoiceChips
        label="QC type"
        choices={ROLE_CHOICES}
        value={selectedRole}
        onChange={(qcRole) => store.applyInput({ qcRole })}
      />
      {selectedRole === 'duplicate' && (
        <SuggestedTextField
          {...VERBATIM_INPUT}
          store={store}
          field="originalSampleId"
          autoCapitalize="characters"
          suggestions={likelyOriginals}
        />
      )}
    </>
  );
}
