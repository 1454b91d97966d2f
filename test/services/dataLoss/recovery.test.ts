import { unzipSync } from 'fflate';

import { listDrafts, saveDraft } from '@/services/drafts/drafts';
import { recoverAfterLaunch } from '@/services/recovery/recoverAfterLaunch';
import { archiveRecoveredPhotos } from '@/services/recovery/recoveredPhotos';
import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

import { GPS_POSITION, withPhoto } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';
import { buildJobControl } from '../backup/backupFixtures';

const BYTES = new Uint8Array([1, 2, 3]);

const relaunch = (context, launchTimeMs = Date.now() + 1) =>
  recoverAfterLaunch(context, launchTimeMs, 'compressed');
const listPaths = (context) => [...context.fileStorage.files.keys()].sort();

/** An install that has been launched before. */
async function createUsedInstall() {
  const testContext = await createTestContext();
  await relaunch(testContext.context);
  return testContext;
}

describe('clean-up', () => {
  test('removes temporary files, partial exports and unreferenced photos', async () => {
    const { context } = await createUsedInstall();
    for (const path of ['tmp/job.kmz', 'exports/p/j/a.kmz', 'photos/a.jpg', 'photos/a.thumb.jpg']) {
      context.fileStorage.putFile(path, BYTES);
    }

    await relaunch(context);

    expect(listPaths(context)).toEqual([]);
  });

  test('keeps the photos of samples and drafts', async () => {
    const { context, project, insertSample, insertPhoto } = await createUsedInstall();
    await insertPhoto(await insertSample());
    await saveDraft(context, await withPhoto(context, await createCaptureForm(context, project.id)));

    await relaunch(context);

    expect(listPaths(context)).toHaveLength(4);
  });

  test('keeps files written since this launch', async () => {
    const { context } = await createUsedInstall();
    const launchTimeMs = Date.now();
    context.fileStorage.putFile('photos/a.jpg', BYTES);

    await relaunch(context, launchTimeMs);

    expect(listPaths(context)).toEqual(['photos/a.jpg']);
  });

  test('moves photos found beside a new database to where no later launch deletes them', async () => {
    const { context } = await createTestContext();
    context.fileStorage.putFile('photos/a.jpg', BYTES);

    await relaunch(context);
    await relaunch(context);

    expect(listPaths(context)).toEqual(['recovered/a.jpg']);
  });
});

test('recovered photos can be packed for sharing', async () => {
  const { context } = await createTestContext();
  context.fileStorage.putFile('recovered/a.jpg', BYTES);

  const [{ path }] = await archiveRecoveredPhotos(context, buildJobControl());

  expect(unzipSync(await context.fileStorage.readFile(path))).toEqual({ 'a.jpg': BYTES });
});

test('a pending camera result is attached once', async () => {
  const { context, platform, project } = await createUsedInstall();
  await saveDraft(context, { ...(await createCaptureForm(context, project.id)), isPickerOpen: true });
  platform.photoPicker.getPendingPhotos.mockResolvedValue([{ uri: 'file:///cache/shot.jpg', exif: null }]);

  await relaunch(context);
  await relaunch(context);

  expect((await listDrafts(context))[0].form.photos).toHaveLength(1);
});

test('an unreadable pending photo does not cost the others', async () => {
  const { context, platform, project } = await createUsedInstall();
  await saveDraft(context, { ...(await createCaptureForm(context, project.id)), isPickerOpen: true });
  platform.photoPicker.getPendingPhotos.mockResolvedValue([
    { uri: 'file:///cache/corrupt.jpg', exif: null },
    { uri: 'file:///cache/shot.jpg', exif: null },
  ]);
  jest.spyOn(context.imageProcessor, 'transcodeToJpeg').mockRejectedValueOnce(new Error('Decode failed'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await relaunch(context);

  expect((await listDrafts(context))[0].form.photos).toHaveLength(1);
});

test('saving an edit draft keeps a photo that was restored while it waited', async () => {
  const { context, insertSample, insertPhoto } = await createUsedInstall();
  const sample = await insertSample();
  const form = await createEditForm(context, sample.id);
  await insertPhoto(sample);

  await saveSample(context, { form, position: GPS_POSITION });

  expect(await context.repository.listSamplePhotos(sample.id)).toHaveLength(1);
});
