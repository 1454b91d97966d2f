import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useSetting } from '@/hooks/useSetting';
import { formatAccuracy } from '@/services/location/fixRules';
import { colors } from '@/theme/colors';
import type { Coordinates } from '@/types/geo.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

interface PositionComparisonProps {
  positions: { label: string; position: Coordinates & { accuracyM?: number | null } }[];
}

/** Labelled positions, for a question that asks which one is right. */
export function PositionComparison({ positions }: PositionComparisonProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  return (
    <Card>
      {positions.map(({ label, position }) => (
        <View key={label}>
          <AppText variant="secondary" color={colors.textMuted}>
            {position.accuracyM ? `${label} · ${formatAccuracy(position.accuracyM)}` : label}
          </AppText>
          <AppText variant="bodyStrong">{formatCoordinates(position, coordFormat)}</AppText>
        </View>
      ))}
    </Card>
  );
}
