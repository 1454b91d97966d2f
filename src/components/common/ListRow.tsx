import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

import { Touchable } from './Touchable';

export function ListRow({ onPress, children }: { onPress: () => void; children: ReactNode }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
