import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

/** The ground that a component is drawn on. */
export type Tone = 'light' | 'onPrimary';

export const toneTextColors = {
  light: { main: colors.text, muted: colors.textMuted },
  onPrimary: { main: colors.textOnPrimary, muted: colors.textOnPrimaryMuted },
} as const;

interface CardProps {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'light', style, children }: CardProps): ReactElement {
  return <View style={[styles.card, styles[tone], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  light: { backgroundColor: colors.surface, borderColor: colors.divider },
  onPrimary: { backgroundColor: colors.surfaceOnPrimary, borderColor: colors.dividerOnPrimary },
});
