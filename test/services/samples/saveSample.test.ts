import { importPhoto } from '@/services/photos/photoFiles';
import { deleteSample } from '@/services/samples/deleteSample';
import { addPhotoToForm } from '@/services/samples/formPhotos';
import { getEnteredPosition } from '@/services/samples/positionEntry';
import { fillPlaceName } from '@/services/samples/placeNames';
import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

import { GPS_POSITION, captureSample, saveEdit, withPhoto, withTexts } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';

const GEOTAG = { GPSLatitude: 41.853, GPSLongitude: 12.4888 };

describe('a new sample', () => {
  test('is stored once when Save runs twice', async () => {
    const { context, project } = await createTestContext();
    const request = { form: await createCaptureForm(context, project.id), position: GPS_POSITION };

    await Promise.all([saveSample(context, request), saveSample(context, request)]);

    expect(await context.repository.getProjectSummary(project.id)).toMatchObject({
      sampleCount: 1,
      nextSeq: 2,
    });
  });

  test('takes capturedAt from the first input', async () => {
    const { context, project } = await createTestContext();
    const firstInput = { time: '2026-03-01T22:30:00.000Z', offsetMinutes: 600 };
    const form = { ...(await createCaptureForm(context, project.id)), firstInput };

    const sample = await saveSample(context, { form, position: GPS_POSITION });

    expect(sample).toMatchObject({ capturedAt: firstInput.time, capturedAtOffsetMinutes: 600 });
  });

  test('stores typed coordinates as manual, with no accuracy or altitude', async () => {
    const { context, project } = await createTestContext();
    const form = withTexts(await createCaptureForm(context, project.id), { lat: '−33,5', lon: '151.2' });

    expect(getEnteredPosition({ ...form, isManual: true })).toEqual({
      lat: -33.5,
      lon: 151.2,
      altitude: null,
      accuracyM: null,
      positionSource: 'manual',
    });
  });

  test.each([
    ['notes', 10_000],
    ['description', 10_000],
    ['lithology', 500],
  ])('is refused when %s exceeds %d characters', async (field, maxLength) => {
    const { context, project } = await createTestContext();

    await expect(captureSample(context, project, { [field]: 'x'.repeat(maxLength + 1) })).rejects.toThrow(
      `up to ${maxLength.toLocaleString('en')} characters`,
    );
  });

  test.each([
    ['its own position', GEOTAG, { lat: 41.853, lon: 12.4888, isPositionInherited: false }],
    ['the sample position', null, { lat: -12.5, lon: -45.25, isPositionInherited: true }],
  ])('gives a photo %s', async (_name, exif, expected) => {
    const { context, project } = await createTestContext();
    const form = await withPhoto(context, await createCaptureForm(context, project.id), exif);

    const sample = await saveSample(context, { form, position: GPS_POSITION });

    expect(await context.repository.listSamplePhotos(sample.id)).toMatchObject([expected]);
  });
});

describe('an edit', () => {
  test('changes only the edited field and updatedAt', async () => {
    const { context, insertSample } = await createTestContext();
    const sample = await insertSample({ lat: -33.123456789, placeName: 'Mill Creek' });

    const edited = await saveEdit(
      context,
      withTexts(await createEditForm(context, sample.id), { notes: 'Damp' }),
    );

    expect(edited).toEqual({ ...sample, notes: 'Damp', updatedAt: edited.updatedAt });
    expect(edited.updatedAt > sample.updatedAt).toBe(true);
  });

  test('keeps a GPS position when the manual fields are opened and left unchanged', async () => {
    const { context, insertSample } = await createTestContext();
    const sample = await insertSample({ lat: -33.123456789 });

    const edited = await saveEdit(context, { ...(await createEditForm(context, sample.id)), isManual: true });

    expect(edited).toMatchObject({ lat: -33.123456789, accuracyM: 4, positionSource: 'gps' });
  });

  test('gives no photo a typed position that was withdrawn before Save', async () => {
    const { context, insertSample } = await createTestContext();
    const sample = await insertSample({ lat: -33.5 });
    const form = withTexts(await createEditForm(context, sample.id), { lat: '33.5' });
    const photo = await importPhoto(context, { uri: 'file:///cache/picked.jpg', exif: null }, 'compressed');

    await saveEdit(context, { ...addPhotoToForm({ ...form, isManual: true }, photo), isManual: false });

    expect(await context.repository.listSamplePhotos(sample.id)).toMatchObject([{ lat: -33.5 }]);
  });

  test('clears placeName when the position changes', async () => {
    const { context, insertSample } = await createTestContext();
    const form = await createEditForm(context, (await insertSample({ placeName: 'Mill Creek' })).id);

    expect(await saveSample(context, { form, position: GPS_POSITION })).toMatchObject({ placeName: null });
  });

  test('deletes the row and files of a removed photo', async () => {
    const { context, platform, insertSample, insertPhoto } = await createTestContext();
    const sample = await insertSample();
    const photo = await insertPhoto(sample);

    await saveEdit(context, {
      ...(await createEditForm(context, sample.id)),
      photos: [],
      removedPhotoIds: [photo.id],
    });

    expect(await context.repository.listSamplePhotos(sample.id)).toEqual([]);
    expect(platform.fileStorage.files.size).toBe(0);
  });

  test.each([
    [true, [GPS_POSITION.lat, 41]],
    [false, [-33.5, 41]],
  ])('with shouldMovePhotos %s leaves the photos at latitudes %j', async (shouldMovePhotos, expected) => {
    const { context, insertSample, insertPhoto } = await createTestContext();
    const sample = await insertSample();
    await insertPhoto(sample);
    await insertPhoto(sample, { lat: 41, isPositionInherited: false, sortIndex: 1 });
    const form = await createEditForm(context, sample.id);

    await saveSample(context, { form, position: GPS_POSITION, shouldMovePhotos });

    expect((await context.repository.listSamplePhotos(sample.id)).map(({ lat }) => lat)).toEqual(expected);
  });
});

test('deleting a sample deletes its photo files', async () => {
  const { context, platform, insertSample, insertPhoto } = await createTestContext();
  const sample = await insertSample();
  await insertPhoto(sample);

  await deleteSample(context, sample.id);

  expect(await context.repository.getRecord('samples', sample.id)).toBeNull();
  expect(platform.fileStorage.files.size).toBe(0);
});

describe('fillPlaceName', () => {
  async function lookUpWith(lookUpPlaceName) {
    const { context, insertSample } = await createTestContext({
      platform: { reverseGeocoder: { lookUpPlaceName: () => lookUpPlaceName(context, sample) } },
    });
    const sample = await insertSample();
    await fillPlaceName(context, sample);
    return context.repository.getRecord('samples', sample.id);
  }

  test('stores the name that the lookup returns', async () => {
    expect(await lookUpWith(async () => 'Kalgoorlie')).toMatchObject({ placeName: 'Kalgoorlie' });
  });

  test('leaves placeName empty when the lookup fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    expect(await lookUpWith(() => Promise.reject(new Error('offline')))).toMatchObject({ placeName: null });
  });

  test('does not bring back a sample that was deleted during the lookup', async () => {
    expect(
      await lookUpWith((context, sample) => deleteSample(context, sample.id).then(() => 'Kalgoorlie')),
    ).toBeNull();
  });
});
