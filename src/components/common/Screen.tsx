import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

/** The off-white ground of forms, logs and details. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.screen}>{children}</View>;
}

/** The scrolling, padded column between a screen's header and its action bar. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={paddedContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...contentColumn, padding: spacing.lg, gap: spacing.md },
});

export const paddedContent = styles.content;
