import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PickedPhoto } from '@/types/photo.types';
import type { PhotoPicker } from '@/types/platform.types';

import { hasErrorCode } from './errorCodes';

// At quality 1 the picker does not compress the photo; ImageProcessor does that once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

// Android 9 and older reject with this code when the user refuses the camera's storage permission.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toPickedPhoto({ uri, exif }: ImagePicker.ImagePickerAsset): PickedPhoto {
  return { uri, exif: exif ?? null };
}

async function toPhotoPickResult(
  pendingResult: Promise<ImagePicker.ImagePickerResult>,
): Promise<PhotoPickResult> {
  try {
    const result = await pendingResult;
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', photos: result.assets.map(toPickedPhoto) };
  } catch (error) {
    if (hasErrorCode(error, PERMISSION_ERROR_CODE)) {
      return { status: 'denied' };
    }
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return toPhotoPickResult(ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  // The system gallery runs in its own process and needs no permission.
  choosePhotos: (selectionLimit) =>
    toPhotoPickResult(
      ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    ),

  // Android clears the result as it returns it. iOS always returns null.
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
    return result.canceled ? [] : result.assets.map(toPickedPhoto);
  },
};
