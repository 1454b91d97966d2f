import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useHeading } from '@/hooks/useHeading';
import { getArrowRotation, type Guidance } from '@/services/plan/guidance';
import { colors } from '@/theme/colors';

/** Points at the target as the phone turns. Only this re-renders on a compass update. */
export function GuidanceArrow({ guidance }: { guidance: Guidance | null }): ReactElement {
  const heading = useHeading(useIsFocused() && guidance !== null);
  if (!guidance || guidance.hasArrived || guidance.bearing === null) {
    return (
      <View style={styles.dial}>
        <Icon
          name={guidance ? 'check' : 'gps-not-fixed'}
          size={40}
          color={guidance ? colors.successOnPrimary : colors.textOnPrimaryMuted}
        />
      </View>
    );
  }
  const rotation = Math.round(getArrowRotation(guidance.bearing, heading));
  return (
    <View
      accessible
      role="img"
      aria-label={`${rotation}° clockwise from ${heading === null ? 'north' : 'ahead'}`}
      style={styles.dial}
    >
      {heading === null && (
        <AppText variant="tag" allowFontScaling={false} color={colors.textOnPrimary} style={styles.north}>
          N
        </AppText>
      )}
      <View style={{ transform: [{ rotate: `${rotation}deg` }] }}>
        <Icon name="navigation" size={heading === null ? 44 : 56} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  north: { position: 'absolute', top: 0 },
});
