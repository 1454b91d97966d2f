import { planRestore } from '@/services/backup/restorePlan';
import { listDrafts, resumeDraft, saveDraft } from '@/services/drafts/drafts';
import { changeProject, deleteProject } from '@/services/projects/projects';
import { deleteSample } from '@/services/samples/deleteSample';
import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

import { GPS_POSITION, saveEdit, withPhoto, withTexts } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';
import { backUpProject, restoreArchive, stageArchive } from '../backup/backupFixtures';

let source, context, project;

const getSample = ({ id }) => context.repository.getRecord('samples', id);
const editTexts = async (sample, texts) => withTexts(await createEditForm(context, sample.id), texts);

beforeEach(async () => {
  source = await createTestContext();
  ({ context, project } = source);
});

describe('an edit draft saved after a restore replaced its sample', () => {
  /** Stores `storedFields` over the backed-up sample, drafts `texts`, restores the backup and saves the draft. */
  async function saveDraftAfterRestore(sample, storedFields, texts) {
    const [archive] = await backUpProject(source);
    await context.commitChanges({ save: { samples: [{ ...sample, ...storedFields }] } });
    await saveDraft(context, await editTexts(sample, texts));
    await restoreArchive(context, archive, { mode: 'merge', backupSampleIds: [sample.id] });
    return saveEdit(context, resumeDraft((await listDrafts(context))[0]));
  }

  test('keeps the restored values of the fields that it did not change', async () => {
    const sample = await source.insertSample({ lat: -33.5, type: 'rock', description: 'Restored' });

    const saved = await saveDraftAfterRestore(
      sample,
      { lat: 33.5, type: 'soil', description: 'Stored' },
      { notes: 'Drafted' },
    );

    expect(saved).toMatchObject({ lat: -33.5, type: 'rock', description: 'Restored', notes: 'Drafted' });
  });

  test('keeps both coordinates of a position that it changed', async () => {
    const sample = await source.insertSample();

    const saved = await saveDraftAfterRestore(
      sample,
      { lat: 10, lon: 20, positionSource: 'manual' },
      { lat: '11' },
    );

    expect(saved).toMatchObject({ lat: 11, lon: 20 });
  });

  test('keeps the unit of a depth that it changed', async () => {
    const sample = await source.insertSample({ depthFrom: 1, depthTo: 2, depthUnit: 'm' });

    const saved = await saveDraftAfterRestore(
      sample,
      { depthFrom: 3, depthTo: 6, depthUnit: 'ft' },
      { depthTo: '7' },
    );

    expect(saved).toMatchObject({ depthFrom: 3, depthTo: 7, depthUnit: 'ft' });
  });

  test('keeps the restored caption of a photo', async () => {
    const sample = await source.insertSample();
    const photo = await source.insertPhoto(sample, { caption: 'Restored' });
    const [archive] = await backUpProject(source);
    await context.commitChanges({ save: { photos: [{ ...photo, caption: 'Stored' }] } });
    await saveDraft(context, await createEditForm(context, sample.id));

    await restoreArchive(context, archive, { mode: 'merge', backupSampleIds: [sample.id] });

    expect((await listDrafts(context))[0].form.photos).toMatchObject([{ caption: 'Restored' }]);
  });
});

describe('the label of a renamed original', () => {
  let original, duplicate;
  const renameOriginal = async () => saveEdit(context, await editTexts(original, { sampleId: 'SS-009' }));

  beforeEach(async () => {
    original = await source.insertSample();
    duplicate = await source.insertSample({
      sampleId: 'SS-002',
      qcRole: 'duplicate',
      originalUuid: original.id,
      originalSampleId: 'SS-001',
    });
  });

  test('survives an older edit draft of its duplicate', async () => {
    const form = await createEditForm(context, duplicate.id);
    await renameOriginal();

    expect(await saveEdit(context, form)).toMatchObject({ originalSampleId: 'SS-009' });
  });

  test('is given to a duplicate that a restore adds', async () => {
    const [archive] = await backUpProject(source);
    await deleteSample(context, duplicate.id);
    await renameOriginal();

    await restoreArchive(context, archive);

    expect(await getSample(duplicate)).toMatchObject({ originalSampleId: 'SS-009' });
  });

  test('reverts in its duplicate when a restore reverts the rename', async () => {
    const [archive] = await backUpProject(source);
    await renameOriginal();

    await restoreArchive(context, archive, { mode: 'merge', backupSampleIds: [original.id] });

    expect(await getSample(duplicate)).toMatchObject({ originalSampleId: 'SS-001' });
  });

  test('is no restore conflict of its duplicate', async () => {
    const [archive] = await backUpProject(source);
    await renameOriginal();

    const { conflicts } = await planRestore(context, await stageArchive(context, archive));

    expect(conflicts.map(({ stored }) => stored.sample.id)).toEqual([original.id]);
  });
});

describe('a capture draft saved after the numbering changed', () => {
  async function saveDraftAfter(projectChanges) {
    await changeProject(context, project.id, { nextSeq: 50 });
    const form = await createCaptureForm(context, project.id);
    await changeProject(context, project.id, projectChanges);
    await saveSample(context, { form, position: GPS_POSITION });
    return context.repository.getRecord('projects', project.id);
  }

  test('does not advance the numbering of a new prefix', async () => {
    expect(await saveDraftAfter({ idPrefix: 'BH-', nextSeq: 1 })).toMatchObject({ nextSeq: 1 });
  });

  test('does not lower nextSeq', async () => {
    expect(await saveDraftAfter({ nextSeq: 200 })).toMatchObject({ nextSeq: 200 });
  });
});

test.each([
  ['sample', (sample) => deleteSample(context, sample.id)],
  ['project', () => deleteProject(context, project.id)],
])('deleting a %s deletes the photo files of its draft', async (_name, deleteRecord) => {
  const sample = await source.insertSample();
  await saveDraft(context, await withPhoto(context, await createEditForm(context, sample.id)));

  await deleteRecord(sample);

  expect(context.fileStorage.files.size).toBe(0);
});
