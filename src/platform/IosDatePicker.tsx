import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { colors } from '@/theme/colors';
import type { DatePickerProps } from '@/types/platform.types';
import { getDeviceDate } from '@/utils/localTime';

/** The inline calendar also emits a value when the month wheel turns, so the date is confirmed by a button. */
function CalendarDialog({ title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(value));
  const confirmDate = (): void => onConfirm(getDeviceDate(selectedDate));
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={<ConfirmActions label="Done" onConfirm={confirmDate} onCancel={onDismiss} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.controlSelected}
        style={styles.calendar}
      />
    </Dialog>
  );
}

/** Opens the calendar in the OverlayHost. A Dialog rendered in place would fill only the caller's own view. */
export function IosDatePicker({ title, value, onConfirm, onDismiss }: DatePickerProps): null {
  const { overlayStore } = useServices();
  const confirmDate = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(
    () =>
      overlayStore
        .getState()
        .openDialog(() => (
          <CalendarDialog
            title={title}
            value={value}
            onConfirm={(date) => confirmDate(date)}
            onDismiss={() => dismissPicker()}
          />
        )),
    [overlayStore, title, value],
  );

  return null;
}

const styles = StyleSheet.create({
  // The native view sets its own width, which extends into the dialog's padding on a narrow phone.
  calendar: { alignSelf: 'center' },
});
