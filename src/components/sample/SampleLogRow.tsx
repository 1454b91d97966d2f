import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { useSetting } from '@/hooks/useSetting';
import { formatAccuracy, isAccuracyLow } from '@/services/location/fixRules';
import { formatDepthInterval } from '@/services/samples/depths';
import { colors } from '@/theme/colors';
import type { SampleLogEntry } from '@/types/sample.types';
import { formatCoordinates } from '@/utils/coordinateFormat';
import { formatDay, formatTimeOfDay } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

import { SampleCover } from './SampleCover';
import { SampleTitle } from './SampleTitle';

interface SampleLogRowProps {
  entry: SampleLogEntry;
  /** Shows the day rather than the time, in a log with no day headings. */
  hasDate: boolean;
  onSelect: (sampleUuid: string) => void;
}

export const SampleLogRow = memo(function SampleLogRow({
  entry,
  hasDate,
  onSelect,
}: SampleLogRowProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const accuracyWarnM = useSetting('accuracyWarnM');
  const summary = [
    entry.locationId,
    formatDepthInterval(entry),
    entry.description || entry.lithology || entry.notes,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow onPress={() => onSelect(entry.id)}>
      <SampleCover type={entry.type} fileUri={entry.coverFileUri} />
      <View style={styles.body}>
        <Row>
          <SampleTitle sample={entry} />
          <AppText variant="secondary" color={colors.textMuted}>
            {hasDate ? formatDay(entry.capturedAt) : formatTimeOfDay(entry.capturedAt)}
          </AppText>
        </Row>
        {summary !== '' && (
          <AppText variant="secondary" numberOfLines={1} style={styles.summary}>
            {summary}
          </AppText>
        )}
        <Row style={styles.footer}>
          <AppText variant="caption" color={colors.textMuted} style={styles.coordinates}>
            {formatCoordinates(entry, coordFormat)}
          </AppText>
          {entry.accuracyM !== null && isAccuracyLow(entry.accuracyM, accuracyWarnM) && (
            <Row style={styles.indicator}>
              <Icon name="warning" size={16} color={colors.warning} />
              <AppText variant="caption" color={colors.warning}>
                {formatAccuracy(entry.accuracyM)}
              </AppText>
            </Row>
          )}
          {entry.photoCount > 0 && (
            <Row role="img" aria-label={formatCount(entry.photoCount, 'photo')} style={styles.indicator}>
              <Icon name="photo-camera" size={16} color={colors.textMuted} />
              <AppText variant="caption" color={colors.textMuted}>
                {entry.photoCount}
              </AppText>
            </Row>
          )}
        </Row>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  summary: { fontSize: 15 },
  footer: { flexWrap: 'wrap', rowGap: 0 },
  coordinates: { flexGrow: 1, flexShrink: 1, fontSize: 13 },
  indicator: { gap: 2 },
});
