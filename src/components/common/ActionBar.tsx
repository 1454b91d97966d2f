import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

interface ActionBarProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** The bar at the foot of a screen that holds its main action, clear of the home indicator. */
export function ActionBar({ children, onLayout }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.background,
    borderTopWidth: 2,
    borderTopColor: colors.primary,
    paddingTop: spacing.md,
  },
  content: { ...contentColumn, paddingHorizontal: spacing.lg, gap: spacing.sm },
});
