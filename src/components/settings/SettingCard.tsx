import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/theme/colors';

interface SettingCardProps {
  title: string;
  /** Shows the setting's effect. */
  example: string;
  /** A control beside the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function SettingCard({ title, example, trailing, children }: SettingCardProps): ReactElement {
  return (
    <Card tone="onPrimary">
      <Row>
        <View style={styles.labels}>
          <AppText variant="heading" color={colors.textOnPrimary}>
            {title}
          </AppText>
          <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
            {example}
          </AppText>
        </View>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

export function SettingLink({ onPress, ...props }: SettingCardProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <SettingCard {...props} trailing={<Icon name="chevron-right" color={colors.textOnPrimary} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 2 },
});
