import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { StatusRow } from '@/components/common/StatusRow';
import { ProjectNotices } from '@/components/project/ProjectNotices';
import { LogViewDialog, describeLogView } from '@/components/sample/LogViewDialog';
import { DEFAULT_LOG_VIEW, SampleLogList } from '@/components/sample/SampleLogList';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useProjectMenu } from '@/hooks/useProjectMenu';
import { useQuery } from '@/hooks/useQuery';
import { loadProjectSummary } from '@/services/projects/projects';
import { colors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCount } from '@/utils/text';

export function ProjectDetailScreen({ navigation, route }: RootScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState(DEFAULT_LOG_VIEW);
  const isDefaultView = view.type === undefined && view.order === 'time';
  const { showDialog } = useDialogs();
  const showProjectMenu = useProjectMenu(() => navigation.goBack());
  const query = useQuery(useCallback(() => loadProjectSummary(services, projectId), [services, projectId]));
  const openSample = useCallback(
    (sampleUuid: string) => navigation.navigate('SampleDetail', { sampleUuid }),
    [navigation],
  );

  const project = query.data;
  if (!project) return <QueryFallbackScreen title="" query={query} />;

  function addSample(): void {
    // A search or filter would hide the new sample on return.
    setSearchText('');
    setView({ ...view, type: undefined });
    navigation.navigate('Capture', { projectId });
  }

  const notices = <ProjectNotices project={project} />;

  return (
    <Screen>
      <ScreenHeader
        title={project.name}
        subtitle={`${formatCount(project.sampleCount, 'sample')} · ${formatCount(project.photoCount, 'photo')}`}
        actions={
          <IconButton
            icon="more-vert"
            label="Project menu"
            color={colors.textOnPrimary}
            onPress={() => showProjectMenu(project)}
          />
        }
      >
        {project.sampleCount > 0 && (
          <Row>
            <SearchField value={searchText} onChangeText={setSearchText} />
            <IconButton
              icon="filter-list"
              label="Filter and sort"
              color={isDefaultView ? colors.textOnPrimary : colors.highlight}
              onPress={() =>
                showDialog((close) => <LogViewDialog initialView={view} onChange={setView} onClose={close} />)
              }
            />
          </Row>
        )}
      </ScreenHeader>
      {!isDefaultView && (
        <StatusRow
          icon="filter-list"
          status={describeLogView(view)}
          actionLabel="Reset"
          onPress={() => setView(DEFAULT_LOG_VIEW)}
        />
      )}
      {project.sampleCount > 0 ? (
        <SampleLogList
          projectId={projectId}
          searchText={searchText}
          view={view}
          onSelect={openSample}
          header={searchText === '' ? notices : null}
        />
      ) : (
        <>
          {notices}
          <EmptyState
            title="No samples — tap Add Sample"
            message="Each sample keeps its position, notes and photos in one record."
          />
        </>
      )}
      <ActionBar>
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            icon="map"
            label="Map"
            onPress={() => navigation.navigate('Map', { projectId })}
            style={styles.sideAction}
          />
          <Button
            variant="secondary"
            icon="ios-share"
            label="Export"
            onPress={() => navigation.navigate('Export', { projectId })}
            style={styles.sideAction}
          />
          <Button icon="add-location" label="Add Sample" onPress={addSample} style={styles.mainAction} />
        </Row>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  sideAction: { flexGrow: 1 },
  mainAction: { flexGrow: 4 },
});
