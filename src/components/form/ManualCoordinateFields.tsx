import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { FieldMessage } from '@/components/common/FieldMessage';
import { SIGNED_NUMBER_INPUT, TextField } from '@/components/common/TextField';
import { useSetting } from '@/hooks/useSetting';
import { splitCoordinatePair } from '@/services/location/coordinateParser';
import { HEMISPHERE_LABELS } from '@/services/location/utmParser';
import { FIELD_LABELS, getFieldError } from '@/services/samples/formValidation';
import { ENTRY_FIELDS } from '@/services/samples/positionEntry';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';
import type { PositionTextField, SampleForm } from '@/types/sampleForm.types';

const FORMAT_CHOICES = listChoices<SampleForm['entryFormat']>({ utm: 'UTM', degrees: 'Degrees' });
const HEMISPHERE_CHOICES = listChoices(HEMISPHERE_LABELS);

function CoordinateInputs({
  store,
  fields,
}: SampleFormProps & { fields: PositionTextField[] }): ReactElement {
  const texts = useStore(
    store,
    useShallow(({ form }) => fields.map((field) => form.texts[field])),
  );
  const errors = useStore(
    store,
    useShallow(({ form }) => fields.map((field) => getFieldError(form, field))),
  );
  const [focusedField, setFocusedField] = useState<PositionTextField | null>(null);

  /** An empty field, a lone sign, or the first digits of an easting or northing are unfinished rather than wrong. */
  const visibleErrors = fields.map((field, index) => {
    const isPartial = field === 'easting' || field === 'northing' || !/\d/.test(texts[index] ?? '');
    return texts[index] === '' || (field === focusedField && isPartial) ? undefined : errors[index];
  });

  const splitPair = (field: PositionTextField, text: string): ReturnType<typeof splitCoordinatePair> =>
    ENTRY_FIELDS.degrees.includes(field) ? splitCoordinatePair(text) : null;

  /** A pair is split on paste or on blur, never between two keystrokes. */
  function changeText(field: PositionTextField, text: string): void {
    const isKeystroke = Math.abs(text.length - store.getState().form.texts[field].length) === 1;
    store.setTexts((isKeystroke ? null : splitPair(field, text)) ?? { [field]: text });
  }

  function finishEditing(field: PositionTextField): void {
    setFocusedField(null);
    const pair = splitPair(field, store.getState().form.texts[field]);
    if (pair) store.setTexts(pair);
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {fields.map((field, index) => (
          <TextField
            {...SIGNED_NUMBER_INPUT}
            key={field}
            label={FIELD_LABELS[field]}
            value={texts[index]}
            isInvalid={visibleErrors[index] !== undefined}
            onChangeText={(text) => changeText(field, text)}
            onFocus={() => setFocusedField(field)}
            onBlur={() => finishEditing(field)}
            containerStyle={field === 'zone' ? styles.narrowCell : styles.cell}
          />
        ))}
      </View>
      {visibleErrors.map((error) => error !== undefined && <FieldMessage key={error} message={error} />)}
    </View>
  );
}

export function ManualCoordinateFields({ store }: SampleFormProps): ReactElement | null {
  const isUtmDisplay = useSetting('coordFormat') === 'utm';
  const { isManual, entryFormat, hemisphere } = useStore(
    store,
    useShallow(({ form }) => ({
      isManual: form.isManual,
      entryFormat: form.entryFormat,
      hemisphere: form.hemisphere,
    })),
  );
  if (!isManual) return null;
  return (
    <>
      {(isUtmDisplay || entryFormat === 'utm') && (
        <ChoiceChips
          label="Type as"
          choices={FORMAT_CHOICES}
          value={entryFormat}
          onChange={(value) => store.applyInput({ entryFormat: value })}
        />
      )}
      <CoordinateInputs store={store} fields={ENTRY_FIELDS[entryFormat]} />
      {entryFormat === 'utm' && (
        <ChoiceChips
          label="Hemisphere"
          choices={HEMISPHERE_CHOICES}
          value={hemisphere}
          onChange={(value) => store.applyInput({ hemisphere: value })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 2 },
  narrowCell: { flex: 1 },
});
