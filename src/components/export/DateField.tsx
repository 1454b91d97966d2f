import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

export function DateField({ label, value, isInvalid, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = format(parseISO(value), 'd MMM yyyy');
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label} ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.input, isInvalid && styles.invalid]}
      >
        <AppText style={styles.date}>{dateText}</AppText>
        <Icon name="event" size={22} color={colors.controlSelected} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  date: { flex: 1 },
});
