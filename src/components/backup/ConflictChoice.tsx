import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RadioIcon } from '@/components/common/RadioIcon';
import { Touchable } from '@/components/common/Touchable';
import { listDifferences } from '@/services/backup/conflictDifferences';
import type { SampleConflict } from '@/services/backup/restorePlan';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';
import { formatDayAndTime } from '@/utils/displayTime';

const SIDE_LABELS = { stored: 'On this phone', backup: 'In the backup' };
const SIDES = ['stored', 'backup'] as const;

interface ConflictChoiceProps {
  conflict: SampleConflict;
  isBackupChosen: boolean;
  onChange: (isBackupChosen: boolean) => void;
}

/** Both versions of one sample, reduced to the fields that differ. */
export function ConflictChoice({ conflict, isBackupChosen, onChange }: ConflictChoiceProps): ReactElement {
  const { sampleId } = conflict.stored.sample;
  const differences = listDifferences(conflict);
  return (
    <View role="radiogroup" aria-label={sampleId} style={styles.group}>
      <AppText variant="heading">{sampleId}</AppText>
      {SIDES.map((side) => {
        const isSelected = (side === 'backup') === isBackupChosen;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(side === 'backup')}
            style={[styles.option, isSelected && styles.selected]}
          >
            <RadioIcon isSelected={isSelected} />
            <View style={styles.labels}>
              <AppText variant="label">
                {SIDE_LABELS[side]} · {formatDayAndTime(conflict[side].sample.updatedAt)}
              </AppText>
              {differences.map((difference) => (
                <AppText key={difference.label} variant="secondary" color={colors.textMuted}>
                  {difference.label}: {difference[side] || 'empty'}
                </AppText>
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  option: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.controlSelected, backgroundColor: colors.controlSelectedSurface },
  labels: { flex: 1 },
});
