import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { TOUCH_TARGET, contentColumn, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A navy list screen under a ruled title. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="display" color={colors.textOnPrimary} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  header: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.dividerOnPrimary },
  titleRow: {
    ...contentColumn,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
