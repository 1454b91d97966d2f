import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  color: string;
  isOutlined?: boolean;
}

export function Tag({ label, color, isOutlined = false }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { borderColor: color, backgroundColor: isOutlined ? colors.surface : color }]}>
      <AppText variant="tag" color={isOutlined ? color : colors.textOnPrimary}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, borderRadius: 4, borderWidth: 1 },
});
