import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Dialog } from './Dialog';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuDialogProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuDialog({ title, items, onClose }: MenuDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      <View>
        {items.map((item) => {
          const color = item.isDestructive ? colors.error : colors.text;
          const selectItem = (): void => {
            onClose();
            item.onPress();
          };
          return (
            <Touchable key={item.label} onPress={selectItem} style={styles.item}>
              <Icon name={item.icon} color={color} />
              <View style={styles.labels}>
                <AppText variant="bodyStrong" color={color}>
                  {item.label}
                </AppText>
                {item.description !== undefined && (
                  <AppText variant="secondary" color={colors.textMuted}>
                    {item.description}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  labels: { flex: 1 },
});
