import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { toneTextColors, type Tone } from './Card';
import { Icon, type IconName } from './Icon';
import { StrataIllustration } from './StrataIllustration';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration. */
  icon?: IconName;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'light',
  children,
}: EmptyStateProps): ReactElement {
  const textColors = toneTextColors[tone];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? <Icon name={icon} size={56} color={textColors.muted} /> : <StrataIllustration />}
      <AppText role="heading" variant="title" color={textColors.main} style={styles.title}>
        {title}
      </AppText>
      <AppText color={textColors.muted} style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.sm,
  },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 360, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 360, marginTop: spacing.lg, gap: spacing.sm },
});
