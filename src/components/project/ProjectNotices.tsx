import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusRow } from '@/components/common/StatusRow';
import { useBackup } from '@/hooks/useBackup';
import { describeBackupStatus } from '@/services/backup/backupStatus';
import { describePlanProgress } from '@/services/plan/plannedPoints';
import { contentColumn, spacing } from '@/theme/metrics';
import type { ProjectSummary } from '@/types/project.types';

import { DraftNotices } from './DraftNotices';

/** What stands above a project's log. */
export function ProjectNotices({ project }: { project: ProjectSummary }): ReactElement {
  const navigation = useNavigation();
  const backUpProject = useBackup();
  const planProgress = describePlanProgress(project);
  return (
    <>
      <DraftNotices projects={[project]} style={styles.drafts} />
      {planProgress !== null && (
        <StatusRow
          icon="route"
          status={planProgress}
          actionLabel="Plan"
          onPress={() => navigation.navigate('Plan', { projectId: project.id })}
        />
      )}
      {project.sampleCount > 0 && (
        <StatusRow
          icon={project.changedSampleCount > 0 ? 'save-alt' : 'check-circle-outline'}
          status={describeBackupStatus(project)}
          actionLabel="Back up"
          onPress={() => backUpProject(project.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drafts: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
