import { MAX_PHOTOS_PER_SAMPLE, deletePhotoFiles, importPhoto } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import type { PickedPhoto } from '@/types/photo.types';
import type { PhotoQuality } from '@/types/settings.types';
import { getUserMessage } from '@/utils/errors';
import { formatCount } from '@/utils/text';

import type { SampleFormState, SampleFormStore } from './sampleFormStore';

export function countFreePhotoSlots({ form, pendingPhotoCount }: SampleFormState): number {
  return Math.max(0, MAX_PHOTOS_PER_SAMPLE - form.photos.length - pendingPhotoCount);
}

/** Imports the photos one at a time, and returns a message for each reason that one was left out. */
export async function attachPhotos(
  context: ServiceContext,
  store: SampleFormStore,
  pickedPhotos: PickedPhoto[],
  photoQuality: PhotoQuality,
): Promise<string[]> {
  const acceptedPhotos = pickedPhotos.slice(0, countFreePhotoSlots(store.getState()));
  const changePendingCount = (delta: number): void =>
    store.setState((state) => ({ pendingPhotoCount: state.pendingPhotoCount + delta }));
  const failureMessages: string[] = [];

  changePendingCount(acceptedPhotos.length);
  for (const pickedPhoto of acceptedPhotos) {
    try {
      const photo = await importPhoto(context, pickedPhoto, photoQuality);
      if (store.getState().phase === 'closed') await deletePhotoFiles(context, [photo.fileUri]);
      else store.addPhoto(photo);
    } catch (error) {
      failureMessages.push(getUserMessage(error, 'The picture could not be read. Try another.'));
    }
    changePendingCount(-1);
  }

  const messages: string[] = [];
  if (failureMessages.length > 0) {
    messages.push(`${formatCount(failureMessages.length, 'photo')} not added. ${failureMessages[0]}`);
  }
  if (acceptedPhotos.length < pickedPhotos.length) {
    const addedCount = acceptedPhotos.length - failureMessages.length;
    messages.push(
      `Added ${addedCount} of ${pickedPhotos.length} photos. A sample can hold at most ${MAX_PHOTOS_PER_SAMPLE}.`,
    );
  }
  return messages;
}
