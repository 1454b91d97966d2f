import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { TextField, VERBATIM_INPUT } from '@/components/common/TextField';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { useSubmit } from '@/hooks/useSubmit';
import { DEFAULT_PROJECT_OPTIONS } from '@/services/projects/projectOptions';
import { createProject, updateProject, validateProjectInput } from '@/services/projects/projects';
import { formatSampleId } from '@/services/samples/sampleIds';
import type { Project } from '@/types/project.types';

const DEFAULT_ID_PREFIX = 'S-';

interface ProjectFormDialogProps {
  /** The project to edit; omitted to create one. */
  project?: Project;
  onClose: () => void;
  onCreated?: (projectId: string) => void;
}

export function ProjectFormDialog({ project, onClose, onCreated }: ProjectFormDialogProps): ReactElement {
  const services = useServices();
  const [name, setName] = useState(project?.name ?? '');
  const [site, setSite] = useState(project?.site ?? '');
  const [idPrefix, setIdPrefix] = useState(project?.idPrefix ?? DEFAULT_ID_PREFIX);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { submit, isSubmitting, errorMessage } = useSubmit('The project could not be saved. Try again.');
  const input = { name, site, idPrefix };
  const errors = validateProjectInput(input);

  function saveProject(): void {
    setHasSubmitted(true);
    if (Object.values(errors).some(Boolean)) return;
    submit(async () => {
      const { id } = await (project
        ? updateProject(services, project.id, input)
        : createProject(services, input));
      onClose();
      onCreated?.(id);
    });
  }

  return (
    <Dialog
      title={project ? 'Edit project' : 'New project'}
      isPersistent
      onDismiss={onClose}
      actions={
        <ConfirmActions
          label={project ? 'Save' : 'Create'}
          isBusy={isSubmitting}
          onConfirm={saveProject}
          onCancel={onClose}
        />
      }
    >
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <TextField
        label="Project name"
        autoFocus={!project}
        value={name}
        onChangeText={setName}
        error={hasSubmitted || name.trim() !== '' ? errors.name : undefined}
      />
      <TextField label="Client or site" value={site} onChangeText={setSite} error={errors.site} />
      <TextField
        {...VERBATIM_INPUT}
        label="Sample ID prefix"
        autoCapitalize="characters"
        selectTextOnFocus
        value={idPrefix}
        onChangeText={setIdPrefix}
        error={errors.idPrefix}
        hint={`${project ? 'Next' : 'First'} sample: ${formatSampleId({ ...(project ?? DEFAULT_PROJECT_OPTIONS), idPrefix: idPrefix.trim() }, project?.nextSeq ?? 1)}`}
      />
    </Dialog>
  );
}
