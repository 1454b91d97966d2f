import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusRow } from '@/components/common/StatusRow';
import { useBackup } from '@/hooks/useBackup';
import { describeBackupStatus } from '@/services/backup/backupStatus';
import { contentColumn, spacing } from '@/theme/metrics';
import type { ProjectSummary } from '@/types/project.types';

import { DraftNotices } from './DraftNotices';

/** What stands above a project's log. */
export function ProjectNotices({ project }: { project: ProjectSummary }): ReactElement {
  const backUpProject = useBackup();
  return (
    <>
      <DraftNotices projects={[project]} style={styles.drafts} />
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
