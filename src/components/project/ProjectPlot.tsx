import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PointPlot } from '@/components/map/PointPlot';
import { colors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import type { Coordinates } from '@/types/geo.types';

const SIZE = { width: 64, height: 64 };

export function ProjectPlot({ points }: { points: Coordinates[] }): ReactElement {
  return (
    <View style={styles.frame}>
      {points.length > 0 ? (
        <PointPlot points={points} size={SIZE} />
      ) : (
        <Icon name="add-location" color={colors.textOnPrimaryMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
  },
});
