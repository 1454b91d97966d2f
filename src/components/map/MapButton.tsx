import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { colors } from '@/theme/colors';
import { RADIUS, floatingShadow } from '@/theme/metrics';

export const MAP_BUTTON_SIZE = 52;

interface MapButtonProps {
  icon: IconName;
  label: string;
  isMain?: boolean;
  onPress: () => void;
}

export function MapButton({ isMain = false, ...props }: MapButtonProps): ReactElement {
  return <IconButton {...props} style={[styles.button, isMain && styles.main]} />;
}

const styles = StyleSheet.create({
  button: {
    ...floatingShadow,
    width: MAP_BUTTON_SIZE,
    height: MAP_BUTTON_SIZE,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  main: { backgroundColor: colors.accent },
});
