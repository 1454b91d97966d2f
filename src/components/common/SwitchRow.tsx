import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { toneTextColors, type Tone } from './Card';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  tone?: Tone;
  /** Sets the label as a card's heading. */
  isHeading?: boolean;
}

/** The whole row is the switch: the system control alone is too small for a glove. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  tone = 'light',
  isHeading = false,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant={isHeading ? 'heading' : 'bodyStrong'} color={toneTextColors[tone].main}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color={toneTextColors[tone].muted}>
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.controlSelected },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
});
