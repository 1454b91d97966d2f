import type { PickedPhoto } from '@/types/photo.types';
import type { PhotoPicker } from '@/types/platform.types';

import { renderTexture } from '../demo/texture';
import { getScenario } from '../scenario';
import { readExifTags } from './exifTags';
import { chooseFiles } from './fileChooser';

const CAMERA_IMAGE_SIZE = { widthPx: 2400, heightPx: 1800 };

let capturedPhotoCount = 0;

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  return { uri: URL.createObjectURL(file), exif: await readExifTags(file) };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    if (getScenario('camera') === 'denied') return { status: 'denied' };
    const jpeg = await renderTexture(capturedPhotoCount++, CAMERA_IMAGE_SIZE);
    return { status: 'picked', photos: [{ uri: URL.createObjectURL(jpeg), exif: null }] };
  },

  async choosePhotos(selectionLimit) {
    const files = await chooseFiles({ accept: 'image/*', isMultiple: selectionLimit > 1 });
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', photos: await Promise.all(files.map(toPickedPhoto)) };
  },

  // A browser discards the chooser's result when the page closes.
  getPendingPhotos: async () => [],
};
