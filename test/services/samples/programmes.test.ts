import { getOptionsInput, parseOptionsInput } from '@/services/projects/projectOptions';
import { changeProject } from '@/services/projects/projects';
import { deleteSample } from '@/services/samples/deleteSample';
import { createCopiedForm, createNextForm } from '@/services/samples/followOnForms';
import { getFieldError } from '@/services/samples/formValidation';
import { loadObservationSuggestions } from '@/services/samples/observationSuggestions';
import { getEnteredPosition } from '@/services/samples/positionEntry';
import { findOverlapWarning } from '@/services/samples/programmeFields';
import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

import { GPS_POSITION, captureSample, withTexts } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';
import { backUpProject, restoreArchive } from '../backup/backupFixtures';

let testContext, context, project, insertSample;

const openForm = async (texts = {}, changes = {}) => ({
  ...withTexts(await createCaptureForm(context, project.id), texts),
  ...changes,
});
const saveForm = (form) => saveSample(context, { form, position: getEnteredPosition(form) ?? GPS_POSITION });
const editSample = async (sample, texts) =>
  saveForm(withTexts(await createEditForm(context, sample.id), texts));
const insertInterval = (sampleId, depthFrom, depthTo, overrides = {}) =>
  insertSample({ sampleId, locationId: 'BH1', depthFrom, depthTo, depthUnit: 'm', ...overrides });

beforeEach(async () => {
  testContext = await createTestContext({ project: { isDepthEnabled: true, isQcEnabled: true } });
  ({ context, project, insertSample } = testContext);
});

describe('project options', () => {
  test('number pre-printed tickets', async () => {
    const { options } = parseOptionsInput({
      ...getOptionsInput(project),
      nextSeq: '204501',
      seqDigitCount: '7',
    });
    await changeProject(context, project.id, options);

    expect((await openForm()).texts.sampleId).toBe('SS-0204501');
  });

  test('store the collector with a new sample', async () => {
    await changeProject(context, project.id, { collectedBy: 'Crew 2' });

    expect(await captureSample(context, project)).toMatchObject({ collectedBy: 'Crew 2' });
  });

  test('turned off, drop nothing from an edited sample', async () => {
    const sample = await insertInterval('A', 0, 1, { qcRole: 'blank', collectedBy: 'Crew 2' });
    await changeProject(context, project.id, { isDepthEnabled: false, isQcEnabled: false });

    const form = await createEditForm(context, sample.id);

    expect(form.sections).toEqual({ hasDepth: true, hasQc: true, hasCollector: true });
    expect(await saveForm(form)).toEqual({ ...sample, updatedAt: expect.any(String) });
  });
});

describe('depths', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5 m', 2.5],
    ['1.250', 1.25],
    ['0', 0],
  ])('read "%s" as %d', async (text, depthFrom) => {
    expect(await captureSample(context, project, { depthFrom: text })).toMatchObject({
      depthFrom,
      depthUnit: 'm',
    });
  });

  test.each([
    ['-1', '', 'depthFrom', 'A depth cannot be negative'],
    ['2 ft', '', 'depthFrom', 'Depth must be a number'],
    ['1,250', '', 'depthFrom', 'Depth could be 1.25 or 1250. Type one of those'],
    ['2', '1', 'depthTo', '“To” cannot be less than “From”'],
    ['2', '2', 'depthTo', undefined],
  ])('from "%s" to "%s" give %s the error %s', async (depthFrom, depthTo, field, expected) => {
    expect(getFieldError(await openForm({ depthFrom, depthTo }), field)).toBe(expected);
  });

  test('keep their unit when the project changes its own', async () => {
    const sample = await insertInterval('A', 0, 3);
    await changeProject(context, project.id, { depthUnit: 'ft' });

    expect(await editSample(sample, { notes: 'Damp' })).toMatchObject({ depthTo: 3, depthUnit: 'm' });
  });

  test.each([
    ['0.5', 'primary', 'Overlaps A (0–1 m)'],
    ['1', 'primary', undefined],
    ['0.5', 'duplicate', undefined],
  ])('from %s in a %s sample warn: %s', async (depthFrom, qcRole, expected) => {
    await insertInterval('A', 0, 1);

    expect(
      await findOverlapWarning(
        context,
        await openForm({ locationId: 'bh1', depthFrom, depthTo: '2' }, { qcRole }),
      ),
    ).toBe(expected);
  });

  test.each([
    ['ends where it starts', { depthFrom: 2, depthTo: 3 }, undefined],
    ['overlaps it in another unit', { depthFrom: 4, depthTo: 5, depthUnit: 'ft' }, 'Overlaps A (4–5 ft)'],
  ])('beside a stored interval, warn correctly when 1–2 m %s', async (_name, interval, expected) => {
    await insertInterval('A', 0, 0, interval);
    const form = await openForm({ locationId: 'BH1', depthFrom: '1', depthTo: '2' });

    expect(await findOverlapWarning(context, form)).toBe(expected);
  });
});

describe('Add sample here', () => {
  test('shows the location and depth that it fills in, also with the depth option off', async () => {
    const source = await insertInterval('A', 0, 1);
    await changeProject(context, project.id, { isDepthEnabled: false });

    expect((await createCopiedForm(context, source.id)).sections.hasDepth).toBe(true);
  });

  test('copies the position, source, accuracy and location', async () => {
    const source = await insertInterval('A', 0, 1, { lat: -33.123456789, accuracyM: 7 });

    expect(await saveForm(await createCopiedForm(context, source.id))).toMatchObject({
      lat: source.lat,
      accuracyM: 7,
      positionSource: 'gps',
      locationId: 'BH1',
    });
  });

  test.each([
    ['m', '3'],
    ['ft', '9.843'],
  ])('in %s starts at the deepest primary "to", %s', async (depthUnit, expected) => {
    const source = await insertInterval('A', 0, 1);
    await insertInterval('B', 1, 3);
    await insertInterval('C', 3, 9, { qcRole: 'standard' });
    await changeProject(context, project.id, { depthUnit });

    expect((await createCopiedForm(context, source.id)).texts.depthFrom).toBe(expected);
  });
});

test('the next form has the next ID and the same type, and starts as primary and empty', async () => {
  const form = await openForm({ lithology: 'Basalt' }, { type: 'rock', qcRole: 'blank' });
  await saveForm(form);

  expect(await createNextForm(context, form)).toMatchObject({
    type: 'rock',
    qcRole: 'primary',
    fixedPosition: null,
    texts: { sampleId: 'SS-002', lithology: '' },
  });
});

describe('a duplicate', () => {
  let original, duplicate;
  const reloadDuplicate = () => context.repository.getRecord('samples', duplicate.id);

  beforeEach(async () => {
    original = await insertSample({ sampleId: 'A' });
    duplicate = await saveForm(await openForm({ originalSampleId: 'a' }, { qcRole: 'duplicate' }));
  });

  test('links to its original', () => {
    expect(duplicate).toMatchObject({ originalUuid: original.id, originalSampleId: 'A' });
  });

  test('follows a renamed original', async () => {
    await editSample(original, { sampleId: 'B' });

    expect(await reloadDuplicate()).toEqual({
      ...duplicate,
      originalSampleId: 'B',
      updatedAt: expect.any(String),
    });
  });

  test('outlives its original and can still be edited', async () => {
    await deleteSample(context, original.id);

    expect(await editSample(duplicate, { notes: 'Kept' })).toMatchObject({
      qcRole: 'duplicate',
      originalSampleId: 'A',
    });
  });

  test('is refused when its original does not exist', async () => {
    await expect(
      saveForm(await openForm({ originalSampleId: 'Z' }, { qcRole: 'duplicate' })),
    ).rejects.toThrow('No sample in this project');
  });

  test('links to the copy of its original in a separate restore', async () => {
    const copy = await restoreArchive(context, (await backUpProject(testContext))[0], { mode: 'separate' });

    const [copiedOriginal, copiedDuplicate] = await context.repository.listSamples(copy.id);
    expect(copiedDuplicate.originalUuid).toBe(copiedOriginal.id);
  });
});

test('typed UTM is stored as WGS84 degrees', async () => {
  const form = await openForm(
    { zone: '56', easting: '332795', northing: '6291831' },
    { isManual: true, entryFormat: 'utm', hemisphere: 'south' },
  );

  expect(await saveForm(form)).toMatchObject({
    lat: expect.closeTo(-33.5, 4),
    lon: expect.closeTo(151.2, 4),
    positionSource: 'manual',
  });
});

test('suggestions offer one spelling of each value', async () => {
  for (const [index, colour] of ['Red', 'Red', 'red', 'Grey'].entries())
    await insertSample({ sampleId: `S${index}`, colour });

  expect(await loadObservationSuggestions(context, { projectId: project.id })).toEqual({
    colour: ['Red', 'Grey'],
  });
});
