import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { SampleCover } from '@/components/sample/SampleCover';
import { SampleTitle } from '@/components/sample/SampleTitle';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import type { PositionTracker } from '@/services/location/positionTracker';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { MapCard, OffsetText } from './MapCard';

interface SelectedSampleCardProps {
  sampleUuid: string;
  tracker: PositionTracker;
  onGoTo: () => void;
}

export function SelectedSampleCard({
  sampleUuid,
  tracker,
  onGoTo,
}: SelectedSampleCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { repository } = useServices();
  const { data, errorMessage } = useQuery(
    useCallback(
      // The sample is null for a moment when the map is returned to after its deletion.
      () =>
        Promise.all([repository.getRecord('samples', sampleUuid), repository.listSamplePhotos(sampleUuid)]),
      [repository, sampleUuid],
    ),
  );

  if (errorMessage !== null) return <Banner severity="error" message={errorMessage} />;
  const [sample, photos] = data ?? [];
  if (!sample) return null;
  return (
    <MapCard>
      <Row>
        <Touchable
          onPress={() => navigation.navigate('SampleDetail', { sampleUuid: sample.id })}
          style={styles.link}
        >
          <SampleCover type={sample.type} fileUri={photos?.[0]?.fileUri ?? null} />
          <View style={styles.labels}>
            <Row>
              <SampleTitle sample={sample} />
              <Icon name="chevron-right" />
            </Row>
            {sample.description !== '' && (
              <AppText variant="secondary" numberOfLines={1}>
                {sample.description}
              </AppText>
            )}
            <OffsetText tracker={tracker} target={sample} />
          </View>
        </Touchable>
        <Touchable aria-label="Go to" onPress={onGoTo} style={styles.goTo}>
          <Icon name="near-me" color={colors.controlSelected} />
          <AppText variant="tag" color={colors.controlSelected}>
            Go to
          </AppText>
        </Touchable>
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  goTo: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
