import { ArchiveReadyDialog } from '@/components/backup/ArchiveReadyDialog';
import { getMissingPhotosMessage } from '@/components/export/exportMessages';
import { useServices } from '@/contexts/ServicesContext';
import { createBackup, recordBackup } from '@/services/backup/createBackup';
import { formatCount } from '@/utils/text';

import { useDialogs } from './useDialogs';
import { useJobRunner } from './useJobRunner';

/** Returns a function that backs a project up and offers the file. */
export function useBackup(): (projectId: string) => void {
  const services = useServices();
  const { runAction, showDialog } = useDialogs();
  const runJob = useJobRunner();

  async function backUpProject(projectId: string): Promise<void> {
    const backup = await runJob('Backing up…', (control) => createBackup(services, projectId, control));
    if (!backup) return;
    const { sampleCount, photoCount, sampleIdsWithMissingPhotos } = backup;
    showDialog((close) => (
      <ArchiveReadyDialog
        title="Backup ready"
        message={`${formatCount(sampleCount, 'sample')} and ${formatCount(photoCount, 'photo')}. Keep a copy away from this phone.`}
        warning={
          sampleIdsWithMissingPhotos.length > 0
            ? getMissingPhotosMessage(sampleIdsWithMissingPhotos)
            : undefined
        }
        files={backup.files}
        onAllDelivered={() => recordBackup(services, projectId, backup)}
        onClose={close}
      />
    ));
  }

  return (projectId) => runAction('The backup was not made', () => backUpProject(projectId));
}
