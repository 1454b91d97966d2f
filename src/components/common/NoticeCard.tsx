import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  actions: { label: string; onPress: () => void }[];
}

/** A banner that stays until the user acts on it. */
export function NoticeCard({ icon, title, message, actions }: NoticeCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <Row style={styles.summary}>
        <Icon name={icon} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color={colors.textMuted} numberOfLines={3}>
            {message}
          </AppText>
        </View>
      </Row>
      <Row style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="text" {...action} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, backgroundColor: colors.warningSurface },
  summary: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  labels: { flex: 1 },
  actions: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
});
