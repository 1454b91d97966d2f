import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/types/platform.types';
import { logError } from '@/utils/errors';
import { getDeviceDate } from '@/utils/localTime';

/**
 * Shows the system date dialog, which has no title. The library's component form resets the selected day
 * whenever a callback prop changes identity, so this uses its imperative API.
 */
export function AndroidDatePicker({ value, onConfirm, onDismiss }: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(getDeviceDate(date)));
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      onError: (error) => {
        logError('DateTimePickerAndroid.open', error);
        dismissPicker();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch((error) =>
        logError('DateTimePickerAndroid.dismiss', error),
      );
    };
  }, [value]);

  return null;
}
