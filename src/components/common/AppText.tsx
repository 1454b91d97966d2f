import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@/theme/colors';
import { textVariants, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...props
}: AppTextProps): ReactElement {
  return <Text {...props} style={[textVariants[variant], { color }, style]} />;
}
