import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { TextField, VERBATIM_INPUT } from '@/components/common/TextField';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { useSubmit } from '@/hooks/useSubmit';
import { describeBackupStatus } from '@/services/backup/backupStatus';
import { deleteProject, isDeletionConfirmed } from '@/services/projects/projects';
import { colors } from '@/theme/colors';
import type { ProjectSummary } from '@/types/project.types';
import { formatCount } from '@/utils/text';

interface DeleteProjectDialogProps {
  project: ProjectSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteProjectDialog({ project, onClose, onDeleted }: DeleteProjectDialogProps): ReactElement {
  const services = useServices();
  const [typedName, setTypedName] = useState('');
  const { submit, isSubmitting, errorMessage } = useSubmit('The project could not be deleted. Try again.');

  const confirmDeletion = (): void =>
    submit(async () => {
      await deleteProject(services, project.id);
      onClose();
      onDeleted?.();
    });

  return (
    <Dialog
      title={`Delete “${project.name}”?`}
      isPersistent
      onDismiss={onClose}
      actions={
        <ConfirmActions
          label="Delete"
          variant="danger"
          isDisabled={!isDeletionConfirmed(project, typedName)}
          isBusy={isSubmitting}
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      }
    >
      <AppText color={colors.textMuted}>
        {formatCount(project.sampleCount, 'sample')} and {formatCount(project.photoCount, 'photo')} will be
        removed from this phone. This cannot be undone.
      </AppText>
      <Banner
        icon="save-alt"
        severity={project.changedSampleCount > 0 ? 'warning' : 'info'}
        message={describeBackupStatus(project)}
      />
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <TextField
        {...VERBATIM_INPUT}
        label="Type the project name to confirm"
        value={typedName}
        onChangeText={setTypedName}
      />
    </Dialog>
  );
}
