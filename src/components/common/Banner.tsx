import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const SEVERITIES = {
  info: { icon: 'info', iconColor: colors.controlSelected, background: colors.controlSelectedSurface },
  success: { icon: 'check-circle', iconColor: colors.success, background: colors.successSurface },
  warning: { icon: 'warning', iconColor: colors.text, background: colors.warningSurface },
  error: { icon: 'error', iconColor: colors.error, background: colors.errorSurface },
} as const;

export interface BannerProps {
  message: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, severity = 'warning', icon, action, style }: BannerProps): ReactElement {
  const appearance = SEVERITIES[severity];
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, action && styles.withAction, { backgroundColor: appearance.background }, style]}
    >
      <Icon name={icon ?? appearance.icon} size={22} color={appearance.iconColor} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button variant="text" label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: RADIUS },
  withAction: { paddingRight: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '42%' },
});
