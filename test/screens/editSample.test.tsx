import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { moveNorth } from '../support/formBuilders';
import { emitReading, openEdit, pressControl } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function editSampleWithPhotos(photoCount) {
  const testContext = await createTestContext();
  const sample = await testContext.insertSample();
  for (let sortIndex = 0; sortIndex < photoCount; sortIndex++)
    await testContext.insertPhoto(sample, { sortIndex });
  await openEdit(testContext, sample);
  const { platform } = testContext;
  return { platform, sample, listPhotos: () => platform.repository.listSamplePhotos(sample.id) };
}

test('leaves the GPS off', async () => {
  const { platform } = await editSampleWithPhotos(0);

  expect(platform.geolocation.getWatchCount()).toBe(0);
});

test('shows photos from the document directory of this launch', async () => {
  const testContext = await createTestContext();
  const sample = await testContext.insertSample();
  const photo = await testContext.insertPhoto(sample);
  testContext.platform.fileStorage.rootUri = 'file:///moved/';

  await openEdit(testContext, sample);

  expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toBe(
    `file:///moved/photos/${photo.id}.thumb.jpg`,
  );
});

test('keeps a removed photo when the edit is discarded', async () => {
  const { platform, listPhotos } = await editSampleWithPhotos(1);
  await pressControl('Photo 1');
  await pressControl('Remove');

  await pressControl('Close');
  await pressControl('Discard');

  const [photo] = await listPhotos();
  expect(platform.fileStorage.files.has(photo.fileUri)).toBe(true);
});

test('adds two of five photos to a sample with 18 and says why', async () => {
  const { platform, listPhotos } = await editSampleWithPhotos(18);
  const photos = Array(5).fill({ uri: 'file:///cache/1.jpg', exif: null });
  platform.photoPicker.choosePhotos.mockResolvedValue({ status: 'picked', photos });

  await pressControl('Gallery');
  expect(screen.getByText('Added 2 of 5 photos. A sample can hold at most 20.')).toBeOnTheScreen();
  await pressControl('Save');

  expect(await listPhotos()).toHaveLength(20);
});

test('re-captures the position and moves the inherited photo, keeping capturedAt', async () => {
  const { platform, sample, listPhotos } = await editSampleWithPhotos(1);
  const lat = moveNorth(sample.lat, 50);

  await pressControl('Re-capture position');
  await emitReading(platform, { lat });
  expect(screen.getByText('The new position is 50 m from the old one.')).toBeOnTheScreen();
  await pressControl('Use new position');
  await pressControl('Save');
  await pressControl('Move photos');

  expect(await platform.repository.getRecord('samples', sample.id)).toMatchObject({
    lat,
    capturedAt: sample.capturedAt,
  });
  expect(await listPhotos()).toMatchObject([{ lat }]);
});
