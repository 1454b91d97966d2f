import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/theme/colors';
import { TOUCH_TARGET, spacing } from '@/theme/metrics';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A free-text field with values that one tap fills in. */
export function SuggestedTextField({
  suggestions = [],
  ...fieldProps
}: FormTextFieldProps & { suggestions?: string[] }): ReactElement {
  const { store, field } = fieldProps;
  const chosenValue = useStore(store, ({ form }) => suggestions.find((value) => value === form.texts[field]));
  return (
    <View style={styles.field}>
      <FormTextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((value) => (
            <Touchable
              key={value}
              onPress={() => store.setTexts({ [field]: value })}
              style={[styles.chip, value === chosenValue && styles.chosenChip]}
            >
              <AppText
                variant="secondary"
                numberOfLines={1}
                color={value === chosenValue ? colors.textOnPrimary : colors.text}
              >
                {value}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  strip: { marginHorizontal: -spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
  chip: {
    maxWidth: 260,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.controlSelectedSurface,
  },
  chosenChip: { backgroundColor: colors.controlSelected },
});
