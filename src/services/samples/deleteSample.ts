import { deletePhotoFiles } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';

/** Deletes the rows first, so that no row is ever left pointing at a missing file. */
export function deleteSample(context: ServiceContext, sampleUuid: string): Promise<void> {
  return context.runExclusive(async () => {
    const sample = await requireRecord(context, 'samples', sampleUuid);
    const project = await requireRecord(context, 'projects', sample.projectId);
    const photos = await context.repository.listSamplePhotos(sampleUuid);
    const draft = await context.repository.getRecord('drafts', sampleUuid);
    await context.commitChanges({
      remove: { samples: [sampleUuid] },
      save: { projects: [{ ...project, updatedAt: new Date().toISOString() }] },
    });
    await deletePhotoFiles(context, [
      ...photos.map((photo) => photo.fileUri),
      ...(draft?.form.importedPhotoPaths ?? []),
    ]);
  });
}
