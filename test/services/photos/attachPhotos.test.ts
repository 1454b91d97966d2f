import { createPositionTracker } from '@/services/location/positionTracker';
import { createEditForm } from '@/services/samples/sampleForm';
import { attachPhotos } from '@/stores/attachPhotos';
import { createSampleFormStore } from '@/stores/sampleFormStore';

import { createTestContext } from '../../support/testContext';

const PICKED_PHOTO = { uri: 'file:///cache/picked.jpg', exif: null };

let context, store;

const attachPhoto = () => attachPhotos(context, store, [PICKED_PHOTO], 'compressed');

beforeEach(async () => {
  const testContext = await createTestContext();
  context = testContext.context;
  const sample = await testContext.insertSample({ lat: -12.5, lon: -45.25 });
  const form = await createEditForm(context, sample.id);
  store = createSampleFormStore(form, createPositionTracker(context.geolocation), 20);
});

test('a photo with no EXIF position takes the position of the sample when it is attached', async () => {
  await attachPhoto();

  expect(store.getState().form.photos).toMatchObject([{ coordinates: { lat: -12.5, lon: -45.25 } }]);
});

test('a full disk gives an error and leaves the form intact', async () => {
  store.setTexts({ notes: 'Damp' });
  const expectedState = store.getState();
  jest.spyOn(context.imageProcessor, 'transcodeToJpeg').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(context.fileStorage, 'getFreeBytes').mockResolvedValue(0);

  const messages = await attachPhoto();

  expect(messages).toEqual([expect.stringContaining('1 photo not added. Storage is full')]);
  expect(store.getState()).toEqual(expectedState);
});

test('a photo that finishes after the form closed leaves no file', async () => {
  const attachment = attachPhoto();
  store.setState({ phase: 'closed' });

  await attachment;

  expect(context.fileStorage.files.size).toBe(0);
});
