import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: colors.accent, border: colors.accent, label: colors.text },
  secondary: { background: colors.surface, border: colors.primary, label: colors.text },
  onPrimary: { background: 'transparent', border: colors.inputBorderOnPrimary, label: colors.textOnPrimary },
  danger: { background: colors.error, border: colors.error, label: colors.textOnPrimary },
  text: { background: 'transparent', border: 'transparent', label: colors.controlSelected },
  disabled: { background: colors.divider, border: colors.divider, label: colors.textMuted },
};

export type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The minimum height, for a button inside a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  style,
}: ButtonProps): ReactElement {
  const palette = BUTTON_COLORS[isDisabled && variant !== 'text' ? 'disabled' : variant];
  const hasRoomForIcon = !useIsNarrow() || variant !== 'secondary';
  const isProminent = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        variant !== 'text' && !isCompact && styles.tall,
        { backgroundColor: palette.background, borderColor: palette.border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.label} />}
      {icon && hasRoomForIcon && !isBusy && <Icon name={icon} size={22} color={palette.label} />}
      <AppText variant={isProminent ? 'heading' : 'control'} color={palette.label} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  tall: { minHeight: 56 },
  label: { flexShrink: 1, textAlign: 'center' },
});
