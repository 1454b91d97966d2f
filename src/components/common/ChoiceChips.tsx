import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { toneTextColors, type Tone } from './Card';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The entries of a label table as choices, in the table's order. */
export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** Hides the visible label where a heading already names the group. */
  isLabelHidden?: boolean;
  choices: Choice<Value>[];
  /** Null leaves every chip unselected. */
  value: Value | null;
  onChange: (value: Value) => void;
  tone?: Tone;
}

export function ChoiceChips<Value>({
  label,
  isLabelHidden = false,
  choices,
  value,
  onChange,
  tone = 'light',
}: ChoiceChipsProps<Value>): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color={toneTextColors[tone].main}>
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={[styles.chips, isNarrow && styles.narrowChips]}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[
                styles.chip,
                isNarrow && styles.narrowChip,
                styles[tone],
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant={isNarrow ? 'label' : 'control'}
                color={isSelected ? colors.textOnPrimary : toneTextColors[tone].main}
              >
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  narrowChips: { gap: spacing.xs },
  narrowChip: { paddingHorizontal: 3 },
  light: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
  onPrimary: { borderColor: colors.inputBorderOnPrimary },
  selected: { backgroundColor: colors.controlSelected, borderColor: colors.textOnPrimaryMuted },
});
