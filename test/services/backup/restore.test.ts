import { strToU8, unzipSync, zipSync } from 'fflate';

import { listDifferences } from '@/services/backup/conflictDifferences';
import { listClashingIds, listLaterInBackup, planRestore } from '@/services/backup/restorePlan';
import { deleteSample } from '@/services/samples/deleteSample';
import { createEditForm } from '@/services/samples/sampleForm';

import { saveEdit, withPhoto } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';
import {
  backUpProject,
  createEmptyInstall,
  restoreArchive,
  snapshotProject,
  stageArchive,
} from './backupFixtures';

let source, context, project, sample, photo, archive;

const saveRecords = (save) => context.commitChanges({ save });
const planMerge = async () => planRestore(context, await stageArchive(context, archive));
const rezip = (changeEntries) => zipSync(changeEntries(unzipSync(archive)));

function rewriteManifest(changeManifest) {
  return rezip((entries) => {
    const manifest = JSON.parse(Buffer.from(entries['project.json']).toString());
    changeManifest(manifest);
    return { ...entries, 'project.json': strToU8(JSON.stringify(manifest)) };
  });
}

beforeEach(async () => {
  source = await createTestContext({ project: { nextSeq: 5 } });
  ({ context, project } = source);
  sample = await source.insertSample({ notes: 'Original' });
  photo = await source.insertPhoto(sample);
  [archive] = await backUpProject(source);
});

describe('a merge', () => {
  test('adds what is missing and deletes nothing', async () => {
    await deleteSample(context, sample.id);
    await source.insertSample({ sampleId: 'SS-002' });

    await restoreArchive(context, archive);

    expect(await context.repository.getProjectSummary(project.id)).toMatchObject({
      sampleCount: 2,
      photoCount: 1,
    });
  });

  test('changes nothing the second time', async () => {
    await deleteSample(context, sample.id);
    await restoreArchive(context, archive);
    const expected = await snapshotProject(context, project.id);

    await restoreArchive(context, archive);

    expect(await snapshotProject(context, project.id)).toEqual(expected);
  });

  test.each([
    [2, 5],
    [9, 9],
  ])('of a stored nextSeq %d with 5 gives %d', async (nextSeq, expected) => {
    await saveRecords({ projects: [{ ...project, nextSeq }] });

    expect((await restoreArchive(context, archive)).nextSeq).toBe(expected);
  });

  test('puts back a photo file that went missing', async () => {
    await context.fileStorage.deleteFile(photo.fileUri);

    await restoreArchive(context, archive);

    expect(await context.fileStorage.getFileSize(photo.fileUri)).toBe(photo.sizeBytes);
  });

  test('shows both versions of a sample that differs', async () => {
    await saveRecords({ samples: [{ ...sample, notes: 'Edited' }] });

    const { conflicts } = await planMerge();

    expect(conflicts.map(listDifferences)).toEqual([
      [{ label: 'Notes', stored: 'Edited', backup: 'Original' }],
    ]);
  });

  test.each([
    ['2026-01-01T00:00:00.000Z', 1],
    ['2026-12-01T00:00:00.000Z', 0],
  ])('with the stored edit made at %s preselects %d backup versions', async (updatedAt, expectedCount) => {
    await saveRecords({ samples: [{ ...sample, notes: 'Edited', updatedAt }] });

    expect(listLaterInBackup(await planMerge())).toHaveLength(expectedCount);
  });

  test.each([
    [true, 'Original'],
    [false, 'Edited'],
  ])('with the backup version chosen %s keeps the notes "%s"', async (isBackupChosen, notes) => {
    await saveRecords({ samples: [{ ...sample, notes: 'Edited' }] });

    await restoreArchive(context, archive, {
      mode: 'merge',
      backupSampleIds: isBackupChosen ? [sample.id] : [],
    });

    expect(await context.repository.getRecord('samples', sample.id)).toMatchObject({ notes });
  });

  test('is refused when two different samples share an ID', async () => {
    await deleteSample(context, sample.id);
    await source.insertSample({ sampleId: 'ss-001' });

    expect(listClashingIds(await planMerge(), [])).toEqual(['SS-001']);
    await expect(restoreArchive(context, archive)).rejects.toThrow('share the ID SS-001');
  });
});

test('a separate project has the same IDs and photo bytes, and its own files', async () => {
  const original = await snapshotProject(context, project.id);

  const copy = await snapshotProject(
    context,
    (await restoreArchive(context, archive, { mode: 'separate' })).id,
  );

  expect(copy).toMatchObject({
    project: { name: 'North Ridge (restored)' },
    samples: [{ sampleId: 'SS-001' }],
    photoBytes: original.photoBytes,
  });
  expect(copy.photos[0].fileUri).not.toBe(photo.fileUri);
  expect(await snapshotProject(context, project.id)).toEqual(original);
});

test('restores a backup that was unzipped and zipped again on a computer', async () => {
  const target = createEmptyInstall();
  const rezipped = rezip((entries) => ({
    '__MACOSX/._backup': strToU8('x'),
    ...Object.fromEntries(
      Object.entries(entries)
        .reverse()
        .map(([name, bytes]) => [`backup/${name}`, bytes]),
    ),
  }));

  await restoreArchive(target, rezipped);

  expect(await snapshotProject(target, project.id)).toEqual(await snapshotProject(context, project.id));
});

test.each([
  ['an empty file', () => new Uint8Array(), 'not a Lithopin backup'],
  ['a text file', () => strToU8('SampleID,Lat,Lon'), 'not a Lithopin backup'],
  ['another zip', () => zipSync({ 'doc.kml': strToU8('<kml/>') }), 'not a Lithopin backup'],
  ['a backup cut off halfway', () => archive.slice(0, archive.length / 2), 'cut short'],
  ['a backup without its last byte', () => archive.slice(0, -1), 'cut short'],
  ['a newer version', () => rewriteManifest((manifest) => (manifest.version = 2)), 'newer version'],
  [
    'an entry outside the project',
    () => rezip((entries) => ({ ...entries, '../x.jpg': strToU8('x') })),
    'outside its project',
  ],
  [
    'a photo path outside the project',
    () => rewriteManifest((manifest) => (manifest.photos[0].fileUri = '../x.jpg')),
    'outside its project',
  ],
  [
    'a latitude out of range',
    () => rewriteManifest((manifest) => (manifest.samples[0].lat = 95)),
    'cannot be read',
  ],
  [
    'an altered manifest',
    () => rewriteManifest((manifest) => (manifest.samples[0].lat = 1)),
    'has been altered',
  ],
  [
    'an altered photo',
    () => rezip((entries) => ({ ...entries, [photo.fileUri]: strToU8('x') })),
    'A photo of SS-001',
  ],
  [
    'photos that would not fit',
    () => rewriteManifest((manifest) => (manifest.photos[0].sizeBytes = 1e12)),
    'Free up',
  ],
])('refuses %s and changes nothing', async (_name, buildArchive, expectedMessage) => {
  const target = createEmptyInstall();

  await expect(restoreArchive(target, buildArchive())).rejects.toThrow(expectedMessage);

  expect(await target.repository.listProjectSummaries()).toEqual([]);
  expect(target.fileStorage.files.size).toBe(0);
});

test.each([
  { DateTimeOriginal: '2026:03:01 10:00:00', OffsetTimeOriginal: '+99:99' },
  { DateTimeOriginal: '0000:01:01 00:00:00', OffsetTimeOriginal: '+10:00' },
])('restores a backup with a photo whose EXIF time was %j', async (exif) => {
  await saveEdit(context, await withPhoto(context, await createEditForm(context, sample.id), exif));
  const target = createEmptyInstall();

  await restoreArchive(target, (await backUpProject(source))[0]);

  expect(await target.repository.listProjectPhotos(project.id)).toHaveLength(2);
});
