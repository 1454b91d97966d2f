import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { useServices } from '@/contexts/ServicesContext';
import { applyRestore, type RestoreChoice } from '@/services/backup/applyRestore';
import { planRestore, type StagedBackup } from '@/services/backup/restorePlan';
import { readPickedDocument } from '@/services/storage/fileInput';
import { logError } from '@/utils/errors';

import { useDialogs } from './useDialogs';
import { useJobRunner } from './useJobRunner';

/** Returns a function that picks a backup, previews it and restores it. */
export function useRestore(onRestored: (projectId: string) => void): () => void {
  const services = useServices();
  const { awaitDialog, runAction, showToast } = useDialogs();
  const runJob = useJobRunner();

  async function confirmAndApply(staged: StagedBackup): Promise<void> {
    const plan = await runJob('Checking the backup…', () => planRestore(services, staged), {
      isCancellable: false,
    });
    if (!plan) return;
    const choice = await awaitDialog<RestoreChoice>((finish) => (
      <RestoreDialog manifest={staged.manifest} plan={plan} onFinish={finish} />
    ));
    const project =
      choice &&
      (await runJob('Restoring…', ({ onProgress }) => applyRestore(services, staged, choice, onProgress), {
        isCancellable: false,
      }));
    if (!project) return;
    showToast('Backup restored');
    onRestored(project.id);
  }

  async function restoreBackup(): Promise<void> {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return;
    const staged = await runJob('Checking the backup…', async (control) => {
      const { stageBackup } = await import('@/services/backup/stageBackup');
      return readPickedDocument(services, pickedDocument, (path) => stageBackup(services, path, control));
    });
    if (!staged) return;
    try {
      await confirmAndApply(staged);
    } finally {
      await services.fileStorage
        .deleteDirectory(staged.directory)
        .catch((error: unknown) => logError(`deleteDirectory(${staged.directory})`, error));
    }
  }

  return () => runAction('Nothing was restored', restoreBackup);
}
