import type { ReactElement } from 'react';

import { colors } from '@/theme/colors';

import { Icon } from './Icon';

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
      color={isSelected ? colors.controlSelected : colors.inputBorder}
    />
  );
}
