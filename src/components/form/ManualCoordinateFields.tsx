import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FieldMessage } from '@/components/common/FieldMessage';
import { SIGNED_NUMBER_INPUT, TextField } from '@/components/common/TextField';
import { splitCoordinatePair } from '@/services/location/coordinateParser';
import { FIELD_LABELS, getFieldError } from '@/services/samples/formValidation';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';
import type { CoordinateAxis } from '@/types/geo.types';

const AXES: CoordinateAxis[] = ['lat', 'lon'];

function CoordinateInputs({ store }: SampleFormProps): ReactElement {
  const texts = {
    lat: useStore(store, ({ form }) => form.texts.lat),
    lon: useStore(store, ({ form }) => form.texts.lon),
  };
  const [focusedAxis, setFocusedAxis] = useState<CoordinateAxis | null>(null);

  /** An empty field, or a lone sign that is being typed, is unfinished rather than wrong. */
  function getVisibleError(axis: CoordinateAxis): string | undefined {
    const isUnfinished = texts[axis] === '' || (axis === focusedAxis && !/\d/.test(texts[axis]));
    return isUnfinished ? undefined : getFieldError(store.getState().form, axis);
  }

  /** A pair is split on paste or on blur, never between two keystrokes. */
  function changeText(axis: CoordinateAxis, text: string): void {
    const isKeystroke = Math.abs(text.length - texts[axis].length) === 1;
    store.setTexts((isKeystroke ? null : splitCoordinatePair(text)) ?? { [axis]: text });
  }

  function finishEditing(axis: CoordinateAxis): void {
    setFocusedAxis(null);
    const pair = splitCoordinatePair(texts[axis]);
    if (pair) store.setTexts(pair);
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {AXES.map((axis) => (
          <TextField
            {...SIGNED_NUMBER_INPUT}
            key={axis}
            label={FIELD_LABELS[axis]}
            value={texts[axis]}
            isInvalid={getVisibleError(axis) !== undefined}
            onChangeText={(text) => changeText(axis, text)}
            onFocus={() => setFocusedAxis(axis)}
            onBlur={() => finishEditing(axis)}
            containerStyle={styles.cell}
          />
        ))}
      </View>
      {AXES.map(getVisibleError).map(
        (error) => error !== undefined && <FieldMessage key={error} message={error} />,
      )}
    </View>
  );
}

export function ManualCoordinateFields({ store }: SampleFormProps): ReactElement | null {
  const isManual = useStore(store, ({ form }) => form.isManual);
  return isManual ? <CoordinateInputs store={store} /> : null;
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
