import type { FormPhoto, SampleForm } from '@/types/sampleForm.types';

import { getEnteredPosition } from './positionEntry';

/** In Edit, a photo without a geotag takes the sample's position now; in Capture it waits for Save. */
export function addPhotoToForm(form: SampleForm, photo: FormPhoto): SampleForm {
  const position = form.mode === 'edit' ? getEnteredPosition(form) : null;
  const coordinates = photo.coordinates ?? (position && { lat: position.lat, lon: position.lon });
  return {
    ...form,
    photos: [...form.photos, { ...photo, coordinates }],
    importedPhotoPaths: [...form.importedPhotoPaths, photo.fileUri],
  };
}
