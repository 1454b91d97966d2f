import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StatusRowProps {
  icon: IconName;
  status: string;
  actionLabel: string;
  onPress: () => void;
}

/** A quiet line above a list: a status and the action that goes with it. */
export function StatusRow({ icon, status, actionLabel, onPress }: StatusRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={20} color={colors.textMuted} />
      <AppText variant="secondary" color={colors.textMuted} style={styles.status}>
        {status}
      </AppText>
      <AppText variant="control" color={colors.controlSelected}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  status: { flex: 1 },
});
