import { CodedError } from 'expo-modules-core';

import { photoPicker } from '@/platform/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const pickerModule = jest.requireMock('expo-image-picker');
const CANCELLED_RESULT = { canceled: true, assets: null };

const ANDROID_ASSET = {
  uri: 'file:///data/user/0/com.lithopin.app/cache/ImagePicker/a.jpeg',
  width: 4000,
  height: 3000,
  exif: { GPSLatitude: -30.7, GPSLatitudeRef: 'S', GPSAltitude: 0, DateTimeOriginal: '2027:01:10 09:30:00' },
};
const IOS_ASSET = {
  uri: 'file:///var/mobile/Containers/Data/Application/ID/Library/Caches/ImagePicker/A.heic',
  width: 4032,
  height: 3024,
  exif: {
    GPSLatitude: 30.7,
    GPSLatitudeRef: 'S',
    DateTimeOriginal: '2027:01:10 09:30:00',
    OffsetTimeOriginal: '+08:00',
  },
};

beforeEach(() => {
  jest.resetAllMocks();
  pickerModule.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  pickerModule.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
  pickerModule.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
});

describe('takePhoto', () => {
  test('requests an uncompressed image with EXIF', async () => {
    await photoPicker.takePhoto();

    expect(pickerModule.launchCameraAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      quality: 1,
      exif: true,
    });
  });

  test('returns null exif for a photo without tags', async () => {
    pickerModule.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: IOS_ASSET.uri }] });

    expect(await photoPicker.takePhoto()).toEqual({
      status: 'picked',
      photos: [{ uri: IOS_ASSET.uri, exif: null }],
    });
  });

  test('returns cancelled when the user closes the camera', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('returns denied without opening the camera when permission is refused', async () => {
    pickerModule.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(pickerModule.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('returns denied when Android 9 is refused the storage permission', async () => {
    pickerModule.launchCameraAsync.mockRejectedValue(
      new CodedError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions'),
    );

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('rejects with any other error', async () => {
    const error = new CodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'Failed to resolve activity');
    pickerModule.launchCameraAsync.mockRejectedValue(error);

    await expect(photoPicker.takePhoto()).rejects.toBe(error);
  });
});

describe('choosePhotos', () => {
  test.each([
    ['Android', ANDROID_ASSET],
    ['iOS', IOS_ASSET],
  ])('returns the %s EXIF tags unchanged', async (_platformName, asset) => {
    pickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await photoPicker.choosePhotos(5)).toEqual({
      status: 'picked',
      photos: [{ uri: asset.uri, exif: asset.exif }],
    });
  });

  test('allows multiple photos up to selectionLimit', async () => {
    await photoPicker.choosePhotos(7);

    expect(pickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7, exif: true }),
    );
  });

  test('requests no permission', async () => {
    await photoPicker.choosePhotos(5);

    expect(pickerModule.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(pickerModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns cancelled when the user closes the gallery', async () => {
    expect(await photoPicker.choosePhotos(5)).toEqual({ status: 'cancelled' });
  });
});

describe('getPendingPhotos', () => {
  test('returns the photos that Android delivered after destroying the activity', async () => {
    pickerModule.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ANDROID_ASSET] });

    expect(await photoPicker.getPendingPhotos()).toEqual([
      { uri: ANDROID_ASSET.uri, exif: ANDROID_ASSET.exif },
    ]);
  });

  test.each([null, CANCELLED_RESULT])('returns no photos for the result %j', async (result) => {
    pickerModule.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  });

  test('rejects for an error result', async () => {
    pickerModule.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read file' });

    await expect(photoPicker.getPendingPhotos()).rejects.toThrow('ERR_READ: Cannot read file');
  });
});
