import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { paddedContent } from '@/components/common/Screen';
import { TabScreen } from '@/components/common/TabScreen';
import { ProjectCard } from '@/components/project/ProjectCard';
import { ProjectFormDialog } from '@/components/project/ProjectFormDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useProjectMenu } from '@/hooks/useProjectMenu';
import { useQuery } from '@/hooks/useQuery';
import { listProjectOverviews } from '@/services/projects/projects';
import { contentColumn, spacing } from '@/theme/metrics';

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { showDialog } = useDialogs();
  const showProjectMenu = useProjectMenu();
  const query = useQuery(useCallback(() => listProjectOverviews(services), [services]));
  const projects = query.data;

  const openProject = (projectId: string): void => navigation.navigate('ProjectDetail', { projectId });
  const showCreateDialog = (): void =>
    showDialog((close) => <ProjectFormDialog onClose={close} onCreated={openProject} />);

  return (
    <TabScreen title="Projects">
      {!projects && <QueryFallback query={query} tone="onPrimary" />}
      {projects?.length === 0 && (
        <EmptyState
          tone="onPrimary"
          title="No projects yet"
          message="A project holds the samples and photos of one survey. Everything works without signal."
        >
          <Button icon="add" label="Create" onPress={showCreateDialog} />
        </EmptyState>
      )}
      {projects && projects.length > 0 && (
        <>
          <FlatList
            data={projects}
            contentContainerStyle={paddedContent}
            renderItem={({ item: project }) => (
              <ProjectCard
                project={project}
                onPress={() => openProject(project.id)}
                onMenuPress={() => showProjectMenu(project)}
              />
            )}
          />
          <View style={styles.footer}>
            <Button icon="add" label="Create project" onPress={showCreateDialog} />
          </View>
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.sm },
});
