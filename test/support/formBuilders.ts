import { importPhoto } from '@/services/photos/photoFiles';
import { getEnteredPosition } from '@/services/samples/positionEntry';
import { createCaptureForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

export const GPS_POSITION = { lat: -12.5, lon: -45.25, altitude: 372, accuracyM: 4, positionSource: 'gps' };

export function buildFix(overrides = {}) {
  return { lat: -33.5, lon: 151.2, altitude: 120, accuracyM: 4, receivedAtMs: Date.now(), ...overrides };
}

/** The latitude `distanceM` north of `lat`, exact near 33.5° S. */
export function moveNorth(lat, distanceM) {
  return lat + distanceM / 110_913;
}

export function withTexts(form, texts) {
  return { ...form, texts: { ...form.texts, ...texts } };
}

export async function withPhoto(context, form, exif = null) {
  const photo = await importPhoto(context, { uri: 'file:///cache/picked.jpg', exif }, 'compressed');
  return {
    ...form,
    photos: [...form.photos, photo],
    importedPhotoPaths: [...form.importedPhotoPaths, photo.fileUri],
  };
}

/** Opens a capture form, types `texts` and saves it at GPS_POSITION. */
export async function captureSample(context, project, texts = {}) {
  const form = withTexts(await createCaptureForm(context, project.id), texts);
  return saveSample(context, { form, position: GPS_POSITION });
}

export function saveEdit(context, form) {
  return saveSample(context, { form, position: getEnteredPosition(form) });
}
