import { useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET, spacing } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

/** For IDs and numbers, which the keyboard must not correct. */
export const VERBATIM_INPUT: TextInputProps = { autoCorrect: false, spellCheck: false, autoComplete: 'off' };

/** The iOS numeric keypads have no minus key. */
export const SIGNED_NUMBER_INPUT: TextInputProps = {
  ...VERBATIM_INPUT,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
};

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Marks the input invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  isInvalid = error !== undefined,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      />
      {error !== undefined && <FieldMessage message={error} />}
      {hint !== undefined && error === undefined && (
        <AppText variant="secondary" color={colors.textMuted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET,
    padding: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.controlSelected, outlineColor: colors.controlSelected, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineWidth: 1 },
});
