import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { SampleFormProps } from '@/stores/sampleFormStore';

const TYPE_CHOICES = listChoices(SAMPLE_TYPE_LABELS);

export function SampleTypeField({ store }: SampleFormProps): ReactElement {
  const selectedType = useStore(store, ({ form }) => form.type);
  return (
    <ChoiceChips
      label="Sample type"
      choices={TYPE_CHOICES}
      value={selectedType}
      onChange={(type) => store.applyInput({ type })}
    />
  );
}
