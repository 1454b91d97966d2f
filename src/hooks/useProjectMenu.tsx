import { useNavigation } from '@react-navigation/native';

import { DeleteProjectDialog } from '@/components/project/DeleteProjectDialog';
import { ProjectFormDialog } from '@/components/project/ProjectFormDialog';
import { describeBackupStatus } from '@/services/backup/backupStatus';
import { describePlanProgress } from '@/services/plan/plannedPoints';
import type { ProjectSummary } from '@/types/project.types';

import { useBackup } from './useBackup';
import { useDialogs } from './useDialogs';

/** Returns a function that opens a project's menu. */
export function useProjectMenu(onDeleted?: () => void): (project: ProjectSummary) => void {
  const { showDialog, showMenu } = useDialogs();
  const navigation = useNavigation();
  const backUpProject = useBackup();
  return (project) =>
    showMenu(project.name, [
      {
        label: 'Rename or edit',
        icon: 'edit',
        onPress: () => showDialog((close) => <ProjectFormDialog project={project} onClose={close} />),
      },
      {
        label: 'Project options',
        description: 'Numbering, collector, depth, QC samples',
        icon: 'tune',
        onPress: () => navigation.navigate('ProjectOptions', { projectId: project.id }),
      },
      {
        label: 'Sampling plan',
        description: describePlanProgress(project) ?? 'Import points to walk to',
        icon: 'route',
        onPress: () => navigation.navigate('Plan', { projectId: project.id }),
      },
      {
        label: 'Back up project',
        description: describeBackupStatus(project),
        icon: 'save-alt',
        onPress: () => backUpProject(project.id),
      },
      {
        label: 'Delete project',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () =>
          showDialog((close) => (
            <DeleteProjectDialog project={project} onClose={close} onDeleted={onDeleted} />
          )),
      },
    ]);
}
