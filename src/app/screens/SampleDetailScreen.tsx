import { useCallback, type ReactElement } from 'react';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotoStrip } from '@/components/sample/PhotoStrip';
import { SampleFieldCards } from '@/components/sample/SampleFieldCards';
import { SampleLocationCard } from '@/components/sample/SampleLocationCard';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useQuery } from '@/hooks/useQuery';
import { deleteSample } from '@/services/samples/deleteSample';
import { loadSampleDetail } from '@/services/samples/sampleDetail';
import { colors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatDayAndTime } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

export function SampleDetailScreen({ navigation, route }: RootScreenProps<'SampleDetail'>): ReactElement {
  const { sampleUuid } = route.params;
  const services = useServices();
  const { askQuestion, runAction } = useDialogs();
  const query = useQuery(useCallback(() => loadSampleDetail(services, sampleUuid), [services, sampleUuid]));

  if (!query.data) return <QueryFallbackScreen title="Sample" query={query} />;
  const { project, sample, photos } = query.data;

  const showOnMap = (isGuided: boolean): void =>
    navigation.navigate(
      'Map',
      { projectId: project.id, focus: { pinId: sampleUuid, isGuided } },
      { pop: true },
    );

  async function confirmDeletion(): Promise<void> {
    const contents =
      photos.length > 0 ? `The sample and its ${formatCount(photos.length, 'photo')}` : 'The sample';
    const isConfirmed = await askQuestion({
      title: `Delete ${sample.sampleId}?`,
      message: `${contents} will be removed from this phone. This cannot be undone.`,
      answers: [{ value: true, label: 'Delete', variant: 'danger' }],
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from reloading the deleted sample.
    navigation.goBack();
    await deleteSample(services, sampleUuid);
  }

  return (
    <Screen>
      <ScreenHeader
        title={sample.sampleId}
        subtitle={formatDayAndTime(sample.capturedAt)}
        actions={
          <IconButton
            icon="delete-outline"
            label="Delete sample"
            color={colors.textOnPrimary}
            onPress={() => runAction('The sample could not be deleted', confirmDeletion)}
          />
        }
      />
      <ScreenContent>
        {photos.length > 0 && (
          <PhotoStrip
            photos={photos}
            onSelect={(photoIndex) => navigation.navigate('PhotoViewer', { sampleUuid, photoIndex })}
          />
        )}
        <SampleLocationCard sample={sample} onMapPress={() => showOnMap(false)} />
        <SampleFieldCards detail={query.data} />
      </ScreenContent>
      <ActionBar>
        <ButtonRow>
          <Button variant="secondary" icon="near-me" label="Go to" onPress={() => showOnMap(true)} />
          {project.isDepthEnabled && (
            <Button
              variant="secondary"
              label="Add sample here"
              onPress={() =>
                navigation.navigate('Capture', { projectId: project.id, sourceUuid: sampleUuid })
              }
            />
          )}
          <Button
            icon="edit"
            label="Edit"
            onPress={() => navigation.navigate('EditSample', { sampleUuid })}
          />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}
