import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Choice } from '@/components/common/ChoiceChips';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDialogs } from '@/hooks/useDialogs';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

export interface SelectOption<Value> extends Choice<Value> {
  description?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of many options, chosen in a menu. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const { showMenu } = useDialogs();
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? 'Choose…';

  function openMenu(): void {
    showMenu(
      label,
      options.map((option) => ({
        label: option.label,
        description: option.description,
        icon: option === selectedOption ? 'radio-button-checked' : 'radio-button-unchecked',
        onPress: () => onChange(option.value),
      })),
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openMenu}
        style={[styles.input, !selectedOption && styles.unanswered]}
      >
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.value}>
          {valueText}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted} numberOfLines={1} style={styles.description}>
          {selectedOption?.description}
        </AppText>
        <Icon name="arrow-drop-down" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  unanswered: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
  value: { flexShrink: 1 },
  description: { flex: 1, textAlign: 'right' },
});
