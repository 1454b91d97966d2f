import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/common/FieldMessage';
import { VERBATIM_INPUT } from '@/components/common/TextField';
import { useFormLookup } from '@/hooks/useFormLookup';
import { FIELD_LABELS } from '@/services/samples/formValidation';
import { findOverlapWarning } from '@/services/samples/programmeFields';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';

import { FormTextField } from './FormTextField';

const DEPTH_FIELDS = ['depthFrom', 'depthTo'] as const;

function OverlapWarning({ store }: SampleFormProps): ReactElement | null {
  const warning = useFormLookup(store, findOverlapWarning, ({ texts, qcRole }) => [
    texts.locationId,
    texts.depthFrom,
    texts.depthTo,
    qcRole,
  ]);
  return warning === undefined ? null : <FieldMessage severity="warning" message={warning} />;
}

export function DepthFields({ store }: SampleFormProps): ReactElement {
  const { depthUnit } = store.getState().form;
  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT}
        store={store}
        field="locationId"
        autoCapitalize="characters"
        placeholder="Borehole or pit"
      />
      <View style={styles.row}>
        {DEPTH_FIELDS.map((field) => (
          <FormTextField
            {...VERBATIM_INPUT}
            key={field}
            store={store}
            field={field}
            label={`${FIELD_LABELS[field]} (${depthUnit})`}
            keyboardType="decimal-pad"
            containerStyle={styles.cell}
          />
        ))}
      </View>
      <OverlapWarning store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
