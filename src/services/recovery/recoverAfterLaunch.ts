import { listDrafts, saveDraft } from '@/services/drafts/drafts';
import { MAX_PHOTOS_PER_SAMPLE, importPhoto } from '@/services/photos/photoFiles';
import { addPhotoToForm } from '@/services/samples/formPhotos';
import type { ServiceContext } from '@/services/serviceContext';
import type { PhotoQuality } from '@/types/settings.types';
import { logError } from '@/utils/errors';

import { removeUnusedFiles } from './fileCleanup';

const INTERRUPTED_EXPORT_MESSAGE = 'The app closed before the file was finished.';

/** Adds what the picker returned after a kill to the draft that opened it. */
async function attachPendingPhotos(context: ServiceContext, photoQuality: PhotoQuality): Promise<void> {
  const draft = (await listDrafts(context)).find(({ form }) => form.isPickerOpen);
  if (!draft) return;
  let form = { ...draft.form, isPickerOpen: false };
  const pendingPhotos = await context.photoPicker.getPendingPhotos();
  for (const pendingPhoto of pendingPhotos) {
    if (form.photos.length >= MAX_PHOTOS_PER_SAMPLE) break;
    try {
      form = addPhotoToForm(form, await importPhoto(context, pendingPhoto, photoQuality));
    } catch (error) {
      // The picker returns its result only once, so the other photos must still be attached.
      logError(`importPhoto(${pendingPhoto.uri})`, error);
    }
  }
  await saveDraft(context, form);
}

async function failInterruptedExports(context: ServiceContext, launchTimeMs: number): Promise<void> {
  // A time in the future was written before the clock was set back.
  const isFromEarlierLaunch = (timeMs: number): boolean => timeMs < launchTimeMs || timeMs > Date.now();
  const exportJobs = (await context.repository.listRecords('exportJobs'))
    .filter(
      ({ status, createdAt }) =>
        (status === 'pending' || status === 'building') && isFromEarlierLaunch(Date.parse(createdAt)),
    )
    .map((job) => ({ ...job, status: 'failed' as const, error: INTERRUPTED_EXPORT_MESSAGE }));
  if (exportJobs.length > 0) await context.commitChanges({ save: { exportJobs } });
}

/** Repairs what a kill left behind. Call it only once the database is open. Each step fails alone, and is logged. */
export async function recoverAfterLaunch(
  context: ServiceContext,
  launchTimeMs: number,
  photoQuality: PhotoQuality,
): Promise<void> {
  const steps = {
    attachPendingPhotos: () => context.runExclusive(() => attachPendingPhotos(context, photoQuality)),
    failInterruptedExports: () => failInterruptedExports(context, launchTimeMs),
    removeUnusedFiles: () => removeUnusedFiles(context, launchTimeMs),
  };
  for (const [stepName, runStep] of Object.entries(steps)) {
    await runStep().catch((error: unknown) => logError(stepName, error));
  }
}
