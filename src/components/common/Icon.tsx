import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/theme/colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = colors.text }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
