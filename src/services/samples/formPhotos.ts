import type { FormPhoto, SampleForm } from '@/types/sampleForm.types';

import { getEnteredPosition } from './positionEntry';

/**
 * In Edit, a photo without a geotag takes the sample's position now. It waits for Save in Capture, and while
 * the form has typed coordinates, which may still be corrected.
 */
export function addPhotoToForm(form: SampleForm, photo: FormPhoto): SampleForm {
  const isPositionSettled = form.mode === 'edit' && getEnteredPosition(form) === form.fixedPosition;
  const position = isPositionSettled ? form.fixedPosition : null;
  const coordinates = photo.coordinates ?? (position && { lat: position.lat, lon: position.lon });
  return {
    ...form,
    photos: [...form.photos, { ...photo, coordinates }],
    importedPhotoPaths: [...form.importedPhotoPaths, photo.fileUri],
  };
}
