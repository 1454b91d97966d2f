import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/types/platform.types';

export function BrowserDatePicker({ title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  return (
    <Modal onRequestClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        onChange={(event) => onConfirm(event.target.value)}
      />
    </Modal>
  );
}
