import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

export function LabelValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color={colors.textMuted} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="control" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
  label: { flex: 1 },
  value: { flex: 2 },
});
