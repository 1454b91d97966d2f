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
    // A point that was skipped before it was sampled becomes pending, like any other.
    const plannedPoints = (await context.repository.listPlannedPoints(project.id))
      .filter((point) => point.sampleUuid === sampleUuid && point.skipReason !== null)
      .map(({ id, projectId, pointId, lat, lon }) => ({
        id,
        projectId,
        pointId,
        lat,
        lon,
        skipReason: null,
      }));
    await context.commitChanges({
      remove: { samples: [sampleUuid] },
      save: { projects: [{ ...project, updatedAt: new Date().toISOString() }], plannedPoints },
    });
    await deletePhotoFiles(context, [
      ...photos.map((photo) => photo.fileUri),
      ...(draft?.form.importedPhotoPaths ?? []),
    ]);
  });
}
