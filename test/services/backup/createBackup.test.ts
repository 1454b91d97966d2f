import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { describeBackupStatus } from '@/services/backup/backupStatus';
import { createBackup, recordBackup } from '@/services/backup/createBackup';
import { JobCancelledError } from '@/services/jobs';
import { getThumbnailPath } from '@/services/storage/storagePaths';

import { PROPERTY_SETTINGS } from '../../support/propertySettings';
import { createTestContext } from '../../support/testContext';
import {
  backUpProject,
  buildJobControl,
  createEmptyInstall,
  restoreArchive,
  snapshotProject,
} from './backupFixtures';

async function createProjectWithPhotos(sampleCount) {
  const testContext = await createTestContext();
  const photos = [];
  for (let index = 1; index <= sampleCount; index++) {
    photos.push(await testContext.insertPhoto(await testContext.insertSample({ sampleId: `SS-${index}` })));
  }
  return { ...testContext, photos };
}

test('a backup restored on an empty install has equal fields, photo bytes and nextSeq', async () => {
  const text = fc.string({ unit: 'binary' });
  const buildNumber = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
  const sampleFields = fc.record({
    lat: buildNumber(90),
    lon: buildNumber(180),
    altitude: fc.option(buildNumber(9000)),
    notes: text,
    lithology: fc.option(text),
    photoBytes: fc.array(fc.uint8Array({ minLength: 1, maxLength: 2000 }), { maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(sampleFields, { maxLength: 5 }), fc.nat(), async (rows, nextSeq) => {
      const source = await createTestContext({ project: { nextSeq } });
      for (const [index, { photoBytes, ...fields }] of rows.entries()) {
        const sample = await source.insertSample({ ...fields, sampleId: `S${index}` });
        for (const bytes of photoBytes)
          await source.insertPhoto(sample, { caption: fields.lithology }, bytes);
      }
      const target = createEmptyInstall();

      await restoreArchive(target, (await backUpProject(source))[0]);

      expect(await snapshotProject(target, source.project.id)).toEqual(
        await snapshotProject(source.context, source.project.id),
      );
    }),
    { ...PROPERTY_SETTINGS, numRuns: 40 },
  );
});

test('names the file by project, date and time', async () => {
  const { context, project } = await createTestContext();

  const { files } = await createBackup(context, project.id, buildJobControl());

  expect(files).toMatchObject([
    { path: expect.stringMatching(/\/North-Ridge_\d{4}-\d\d-\d\d_\d{4}_backup\.zip$/) },
  ]);
});

test('starts the archive with the versioned project.json', async () => {
  const [archive] = await backUpProject(await createProjectWithPhotos(1));

  const [[name, bytes]] = Object.entries(unzipSync(archive));

  expect([name, JSON.parse(Buffer.from(bytes).toString()).version]).toEqual(['project.json', 1]);
});

test('writes parts that each restore alone', async () => {
  const source = await createProjectWithPhotos(3);
  const parts = await backUpProject(source, 100_000);

  const counts = [];
  for (const part of parts) {
    const target = createEmptyInstall();
    await restoreArchive(target, part);
    counts.push(await target.repository.getProjectSummary(source.project.id));
  }

  expect(counts).toMatchObject([
    { sampleCount: 2, photoCount: 2 },
    { sampleCount: 1, photoCount: 1 },
  ]);
});

test('names the sample whose photo file is missing', async () => {
  const { context, project, photos } = await createProjectWithPhotos(2);
  await context.fileStorage.deleteFile(photos[1].fileUri);

  const backup = await createBackup(context, project.id, buildJobControl());

  expect(backup).toMatchObject({ photoCount: 1, sampleIdsWithMissingPhotos: ['SS-2'] });
});

test('leaves no file when cancelled', async () => {
  const { context, project } = await createProjectWithPhotos(2);
  const controller = new AbortController();
  const control = buildJobControl({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(createBackup(context, project.id, control)).rejects.toThrow(JobCancelledError);

  expect(await context.fileStorage.listFiles('tmp')).toEqual([]);
});

test('the status counts the samples changed since the recorded backup', async () => {
  const { context, project, insertSample } = await createProjectWithPhotos(2);
  const getStatus = async () => describeBackupStatus(await context.repository.getProjectSummary(project.id));
  const backup = await createBackup(context, project.id, buildJobControl());
  expect(await getStatus()).toBe('Never backed up');

  await recordBackup(context, project.id, backup);
  await insertSample({ sampleId: 'SS-3', updatedAt: new Date(Date.now() + 1).toISOString() });

  expect(await getStatus()).toMatch(/^Backed up .* · 1 sample changed since$/);
});

test('restores a photo that cannot be decoded, byte for byte', async () => {
  const source = await createProjectWithPhotos(1);
  const target = createEmptyInstall();
  jest.spyOn(target.imageProcessor, 'transcodeToJpeg').mockRejectedValue(new Error('Decode failed'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await restoreArchive(target, (await backUpProject(source))[0]);

  expect(await snapshotProject(target, source.project.id)).toEqual(
    await snapshotProject(source.context, source.project.id),
  );
});

test('a restore makes the thumbnails, which a backup does not hold', async () => {
  const source = await createProjectWithPhotos(1);
  const target = createEmptyInstall();

  await restoreArchive(target, (await backUpProject(source))[0]);

  expect(target.fileStorage.files.has(getThumbnailPath(source.photos[0].fileUri))).toBe(true);
});
