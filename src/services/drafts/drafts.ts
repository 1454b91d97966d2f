import { deletePhotoFiles } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import type { Draft, SampleForm } from '@/types/sampleForm.types';

export function getDraftId(form: SampleForm): string {
  return form.mode === 'capture' ? form.projectId : form.sampleUuid;
}

/** The caller holds `runExclusive`, so that the write cannot land after the Save that removes the draft. */
export function saveDraft(context: ServiceContext, form: SampleForm): Promise<void> {
  const draft = {
    id: getDraftId(form),
    projectId: form.projectId,
    editedSampleUuid: form.mode === 'edit' ? form.sampleUuid : null,
    form,
    updatedAt: new Date().toISOString(),
  };
  return context.commitChanges({ save: { drafts: [draft] } });
}

/** Newest first. */
export async function listDrafts({ repository }: ServiceContext): Promise<Draft[]> {
  const drafts = await repository.listRecords('drafts');
  return drafts.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Waits for start-up recovery, which may still be adding a camera result to the draft. */
export function loadDraft(context: ServiceContext, draftId: string): Promise<Draft | null> {
  return context.runExclusive(() => context.repository.getRecord('drafts', draftId));
}

export function resumeDraft({ form }: Draft): SampleForm {
  return { ...form, isResumed: true, isPickerOpen: false };
}

/** Removes the form's draft, then the photo files that only the form used. */
export function discardForm(context: ServiceContext, form: SampleForm): Promise<void> {
  return context.runExclusive(async () => {
    await context.commitChanges({ remove: { drafts: [getDraftId(form)] } });
    await deletePhotoFiles(context, form.importedPhotoPaths);
  });
}
