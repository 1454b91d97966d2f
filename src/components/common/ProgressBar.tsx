import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

import type { Tone } from './Card';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  tone = 'light',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, tone === 'onPrimary' && styles.trackOnPrimary]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.divider, overflow: 'hidden' },
  trackOnPrimary: { backgroundColor: colors.dividerOnPrimary },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.accent },
});
