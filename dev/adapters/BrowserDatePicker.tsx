import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { colors } from '@/theme/colors';
import { RADIUS, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';
import type { DatePickerProps } from '@/types/platform.types';

/** The Modal covers the window wherever the picker is mounted, as a system picker does. */
export function BrowserDatePicker({ title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <Dialog
        title={title}
        onDismiss={onDismiss}
        actions={
          <ConfirmActions
            label="OK"
            isDisabled={date === ''}
            onConfirm={() => onConfirm(date)}
            onCancel={onDismiss}
          />
        }
      >
        <input
          type="date"
          aria-label="Date"
          max="9999-12-31"
          value={date}
          onChange={(event) => setDate(event.target.value)}
          style={inputStyle}
        />
      </Dialog>
    </Modal>
  );
}

const inputStyle: CSSProperties = {
  height: TOUCH_TARGET,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: RADIUS,
  background: colors.surface,
  color: colors.text,
  fontFamily: fontFamilies.regular,
  fontSize: 16,
};
