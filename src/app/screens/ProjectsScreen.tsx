import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecoveredPhotosNotice } from '@/components/backup/RecoveredPhotosNotice';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import { ScreenContent } from '@/components/common/Screen';
import { TabScreen } from '@/components/common/TabScreen';
import { DraftNotices } from '@/components/project/DraftNotices';
import { ProjectCard } from '@/components/project/ProjectCard';
import { ProjectFormDialog } from '@/components/project/ProjectFormDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useProjectMenu } from '@/hooks/useProjectMenu';
import { useQuery } from '@/hooks/useQuery';
import { useRestore } from '@/hooks/useRestore';
import { listProjectOverviews } from '@/services/projects/projects';
import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { showDialog } = useDialogs();
  const showProjectMenu = useProjectMenu();
  const query = useQuery(useCallback(() => listProjectOverviews(services), [services]));
  const projects = query.data;

  const openProject = (projectId: string): void => navigation.navigate('ProjectDetail', { projectId });
  const restoreBackup = useRestore(openProject);
  const hasProjects = projects !== undefined && projects.length > 0;
  const showCreateDialog = (): void =>
    showDialog((close) => <ProjectFormDialog onClose={close} onCreated={openProject} />);

  return (
    <TabScreen
      title="Projects"
      actions={
        hasProjects && (
          <IconButton
            icon="settings-backup-restore"
            label="Restore from backup"
            color={colors.textOnPrimary}
            onPress={restoreBackup}
          />
        )
      }
    >
      <RecoveredPhotosNotice />
      {!projects && <QueryFallback query={query} tone="onPrimary" />}
      {projects?.length === 0 && (
        <EmptyState
          tone="onPrimary"
          title="No projects yet"
          message="A project holds the samples and photos of one survey. Everything works without signal."
        >
          <Button icon="add" label="Create" onPress={showCreateDialog} />
          <Button
            variant="onPrimary"
            icon="settings-backup-restore"
            label="Restore from backup"
            onPress={restoreBackup}
          />
        </EmptyState>
      )}
      {hasProjects && (
        <>
          <ScreenContent>
            <DraftNotices projects={projects} />
            {projects.map((project) => (
              <ProjectCard
                key={project.id}
                project={project}
                onPress={() => openProject(project.id)}
                onMenuPress={() => showProjectMenu(project)}
              />
            ))}
          </ScreenContent>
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
