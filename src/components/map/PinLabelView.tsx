import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { PinLabel } from '@/services/map/pinLabels';
import { colors, mapColors } from '@/theme/colors';

/** `fontSize` already includes the system's text scale, which label placement had to know. */
export function PinLabelView({ label, fontSize }: { label: PinLabel; fontSize: number }): ReactElement {
  const { kind, text, width, height } = label;
  return (
    <View style={[styles.label, { width, height }]}>
      <AppText
        variant="tag"
        allowFontScaling={false}
        numberOfLines={1}
        color={kind === 'count' ? colors.textOnPrimary : colors.text}
        style={kind === 'name' && [styles.name, { fontSize, lineHeight: height }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
  name: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: mapColors.labelGround },
});
