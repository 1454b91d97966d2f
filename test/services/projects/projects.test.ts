import {
  createProject,
  deleteProject,
  isDeletionConfirmed,
  updateProject,
} from '@/services/projects/projects';
import { getProjectExportDirectory } from '@/services/storage/storagePaths';

import { buildProject } from '../../support/builders';
import { createTestContext } from '../../support/testContext';

const INPUT = { name: 'Mill Creek', site: '', idPrefix: 'MC-' };

test('creates a project from trimmed input', async () => {
  const { context } = await createTestContext();

  const { id } = await createProject(context, { ...INPUT, name: ' Mill Creek ' });

  expect(await context.repository.getRecord('projects', id)).toMatchObject({
    name: 'Mill Creek',
    site: null,
    nextSeq: 1,
  });
});

test.each([
  [{ name: ' ' }, 'Enter a project name'],
  [{ name: 'x'.repeat(101) }, 'up to 100 characters'],
  [{ site: 'x'.repeat(101) }, 'up to 100 characters'],
  [{ idPrefix: 'x'.repeat(31) }, 'up to 30 characters'],
])('refuses invalid input %#', async (overrides, expectedMessage) => {
  const { context } = await createTestContext();

  await expect(createProject(context, { ...INPUT, ...overrides })).rejects.toThrow(expectedMessage);
});

test('keeps the samples and nextSeq of a renamed project', async () => {
  const { context, project, insertSample } = await createTestContext({ project: { nextSeq: 9 } });
  await insertSample();

  await updateProject(context, project.id, INPUT);

  expect(await context.repository.getProjectSummary(project.id)).toMatchObject({
    name: 'Mill Creek',
    nextSeq: 9,
    sampleCount: 1,
  });
});

test('deletes the photo and export files with the project', async () => {
  const { context, platform, project, insertSample, insertPhoto } = await createTestContext();
  await insertPhoto(await insertSample());
  platform.fileStorage.putFile(`${getProjectExportDirectory(project.id)}/log.xlsx`, new Uint8Array(1));

  await deleteProject(context, project.id);

  expect(await context.repository.listProjectSummaries()).toEqual([]);
  expect(platform.fileStorage.files.size).toBe(0);
});

test.each([
  ['north ridge ', true],
  ['North', false],
  ['', false],
])('typing "%s" confirms deleting North Ridge: %s', (typedName, expected) => {
  expect(isDeletionConfirmed(buildProject(), typedName)).toBe(expected);
});
