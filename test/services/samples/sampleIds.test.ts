import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { DuplicateSampleIdError } from '@/services/samples/sampleIds';
import { saveSample } from '@/services/samples/saveSample';

import { buildProject } from '../../support/builders';
import { GPS_POSITION, captureSample, withTexts } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';

const getSuggestedId = async (context, project) =>
  (await createCaptureForm(context, project.id)).texts.sampleId;

test('suggests the prefix and a three-digit number', async () => {
  const { context, project } = await createTestContext({ project: { idPrefix: 'BH-', nextSeq: 7 } });

  expect(await getSuggestedId(context, project)).toBe('BH-007');
});

test('suggests SS-1000 after SS-999', async () => {
  const { context, project } = await createTestContext({ project: { nextSeq: 999 } });

  await captureSample(context, project);

  expect(await getSuggestedId(context, project)).toBe('SS-1000');
});

test('skips a number that was typed ahead of the sequence', async () => {
  const { context, project } = await createTestContext();

  await captureSample(context, project, { sampleId: 'SS-002' });
  await captureSample(context, project);

  expect(await getSuggestedId(context, project)).toBe('SS-003');
});

test.each([
  ['the suggested ID', {}, 2],
  ['an edited ID', { sampleId: 'PIT-A' }, 1],
])('after saving %s (%j), nextSeq is %d', async (_name, texts, expectedNextSeq) => {
  const { context, project } = await createTestContext();

  await captureSample(context, project, texts);

  expect((await context.repository.getRecord('projects', project.id)).nextSeq).toBe(expectedNextSeq);
});

test.each([
  ['SS-001', 'ss-001'],
  ['É-1', 'é-1 '],
  ['É-1', 'e\u0301-1'],
])('with %s stored, rejects %s as a duplicate', async (storedId, typedId) => {
  const { context, project, insertSample } = await createTestContext();
  await insertSample({ sampleId: storedId });

  await expect(captureSample(context, project, { sampleId: typedId })).rejects.toThrow(
    DuplicateSampleIdError,
  );
});

test('allows an ID that another project uses', async () => {
  const { context, insertSample } = await createTestContext();
  const otherProject = buildProject();
  await context.commitChanges({ save: { projects: [otherProject] } });
  await insertSample({ sampleId: 'SS-001' });

  await expect(captureSample(context, otherProject)).resolves.toMatchObject({ sampleId: 'SS-001' });
});

test('saves an edited sample that keeps its own ID', async () => {
  const { context, insertSample } = await createTestContext();
  const form = withTexts(await createEditForm(context, (await insertSample()).id), { notes: 'Re-bagged' });

  await expect(saveSample(context, { form, position: GPS_POSITION })).resolves.toMatchObject({
    sampleId: 'SS-001',
  });
});

test.each([
  ['  ', 'Enter a sample ID'],
  ['X'.repeat(41), 'Sample ID can have up to 40 characters. This has 41'],
])('rejects the ID "%s"', async (sampleId, expectedMessage) => {
  const { context, project } = await createTestContext();

  await expect(captureSample(context, project, { sampleId })).rejects.toThrow(expectedMessage);
});

test('accepts an ID of 40 characters', async () => {
  const { context, project } = await createTestContext();
  const sampleId = '𠮷'.repeat(40);

  await expect(captureSample(context, project, { sampleId })).resolves.toMatchObject({ sampleId });
});
