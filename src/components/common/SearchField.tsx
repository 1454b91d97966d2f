import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET, spacing } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { VERBATIM_INPUT } from './TextField';

const LABEL = 'Search by ID or text';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** For the navy ground. */
export function SearchField({ value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <Row style={styles.field}>
      <Icon name="search" color={colors.textOnPrimary} />
      <TextInput
        {...VERBATIM_INPUT}
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.divider}
        autoCapitalize="none"
        returnKeyType="search"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          label="Clear search"
          color={colors.textOnPrimary}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorderOnPrimary,
    backgroundColor: colors.surfaceOnPrimary,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.textOnPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
