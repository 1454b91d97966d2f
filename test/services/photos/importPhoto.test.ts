import { importPhoto } from '@/services/photos/photoFiles';
import { StorageFullError } from '@/services/storage/storageErrors';

import { TINY_JPEG } from '../../fakes/fakeImageProcessor';
import { createTestContext } from '../../support/testContext';

const PICKED_PHOTO = { uri: 'file:///cache/picked.heic', exif: null };

test.each([
  ['compressed', [3000, 4000], [1440, 1920]],
  ['compressed', [800, 600], [800, 600]],
  ['high', [4000, 3000], [4000, 3000]],
])('stores a %s photo of %j px at %j px', async (quality, [widthPx, heightPx], expectedSize) => {
  const { context, platform } = await createTestContext();
  platform.imageProcessor.sourceSize = { widthPx, heightPx };

  const photo = await importPhoto(context, PICKED_PHOTO, quality);

  expect([photo.widthPx, photo.heightPx]).toEqual(expectedSize);
});

test('writes the photo and its thumbnail under relative paths', async () => {
  const { context, platform } = await createTestContext();

  const { id } = await importPhoto(context, PICKED_PHOTO, 'compressed');

  expect([...platform.fileStorage.files.keys()]).toEqual([`photos/${id}.jpg`, `photos/${id}.thumb.jpg`]);
});

test('leaves no file when the disk fills during the copy', async () => {
  const { context, platform } = await createTestContext();
  platform.fileStorage.capacityBytes = TINY_JPEG.length + 1;

  await expect(importPhoto(context, PICKED_PHOTO, 'compressed')).rejects.toThrow(StorageFullError);

  expect(platform.fileStorage.files.size).toBe(0);
});
