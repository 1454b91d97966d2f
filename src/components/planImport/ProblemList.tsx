import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { RowProblem } from '@/services/planImport/planImport.types';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { formatInteger } from '@/utils/text';

const PAGE_SIZE = 20;

export function ProblemList({
  problems,
  rowNoun,
}: {
  problems: RowProblem[];
  rowNoun: string;
}): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;
  const hiddenCount = problems.length - visibleCount;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Left out
      </AppText>
      {problems.slice(0, visibleCount).map(({ rowNumber, cause }, index) => (
        <View key={index} accessible style={styles.problem}>
          <AppText variant="label">{`${rowNoun} ${rowNumber}`}</AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {cause}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  problem: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
