import { createMemoryRepository } from '../../fakes/memoryRepository';
import { buildPhoto, buildPlannedPoint, buildProject, buildSample } from '../../support/builders';
import { createRepositoryOn, createSqlDatabase } from '../../support/sqlRepository';

describe.each([
  ['in-memory', async () => createMemoryRepository()],
  ['SQL', async () => createRepositoryOn(await createSqlDatabase())],
])('the %s repository', (_name, createRepository) => {
  const project = buildProject();
  const otherProject = buildProject({ updatedAt: '2026-04-01T00:00:00.000Z' });
  const older = buildSample(project.id, { sampleId: 'É-1', notes: `50% глина'; DROP TABLE samples; --` });
  const newer = buildSample(project.id, {
    sampleId: 'a_b',
    capturedAt: '2026-03-02T02:00:00.000Z',
    colour: 'Red',
  });
  const photos = [buildPhoto(older, { sortIndex: 1 }), buildPhoto(older, { isPositionInherited: false })];
  let repository;

  const listLogIds = async (query) =>
    (await repository.listSampleLog({ projectId: project.id, limit: 10, ...query })).map(
      ({ sampleId }) => sampleId,
    );

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
    await repository.applyChanges({
      save: {
        projects: [project, otherProject],
        samples: [newer, older, buildSample(otherProject.id)],
        photos,
      },
    });
  });

  test('returns samples as they were saved, oldest first', async () => {
    expect(await repository.listSamples(project.id)).toEqual([older, newer]);
  });

  test('returns photos as they were saved, in sortIndex order', async () => {
    expect(await repository.listSamplePhotos(older.id)).toEqual([photos[1], photos[0]]);
    expect(await repository.listProjectPhotos(project.id)).toEqual([photos[1], photos[0]]);
  });

  test('totals samples and photos by local capture date', async () => {
    const westernSample = { ...newer, capturedAt: '2026-03-01T02:00:00.000Z', capturedAtOffsetMinutes: -210 };
    await repository.applyChanges({ save: { samples: [westernSample] } });

    expect(await repository.listCaptureDayTotals(project.id)).toEqual([
      { capturedOn: '2026-02-28', sampleCount: 1, photoCount: 0, photoBytes: 0 },
      { capturedOn: '2026-03-01', sampleCount: 1, photoCount: 2, photoBytes: 1_400_000 },
    ]);
  });

  test('returns null for an unknown id', async () => {
    expect(await repository.getRecord('samples', 'unknown')).toBeNull();
  });

  test('summarises projects, most recently edited first', async () => {
    expect(await repository.listProjectSummaries()).toMatchObject([
      { ...otherProject, sampleCount: 1, photoCount: 0 },
      { ...project, sampleCount: 2, photoCount: 2 },
    ]);
  });

  test('lists the log newest first, with photo counts and covers', async () => {
    expect(await repository.listSampleLog({ projectId: project.id, limit: 10 })).toEqual([
      { ...newer, photoCount: 0, coverFileUri: null },
      { ...older, photoCount: 2, coverFileUri: photos[1].fileUri },
    ]);
  });

  test('limits points to those with the lowest id', async () => {
    const { id, sampleId, type, qcRole, lat, lon } = older.id < newer.id ? older : newer;

    expect(await repository.listSamplePoints(project.id, 1)).toEqual([
      { id, sampleId, type, qcRole, lat, lon },
    ]);
  });

  test('sorts the log by ID in natural order', async () => {
    const samples = ['SS-10', 'ss-9', 'SS-0011'].map((sampleId) => buildSample(project.id, { sampleId }));
    await repository.applyChanges({ save: { samples } });

    expect(await listLogIds({ order: 'id', searchText: 'ss-' })).toEqual(['ss-9', 'SS-10', 'SS-0011']);
  });

  test.each([
    { type: 'rock' },
    { locationId: 'bh-1' },
    { originalUuid: older.id },
    { searchText: 'duplicate' },
    { searchText: 'BH-1' },
  ])('filters the log by %j', async (filter) => {
    const fields = { type: 'rock', locationId: 'BH-1', qcRole: 'duplicate', originalUuid: older.id };
    await repository.applyChanges({ save: { samples: [{ ...newer, ...fields }] } });

    expect(await listLogIds(filter)).toEqual(['a_b']);
  });

  test('lists the values of a field, most used first', async () => {
    const samples = ['1', '2'].map((sampleId) => buildSample(project.id, { sampleId, colour: 'Yellow' }));
    await repository.applyChanges({ save: { samples } });

    expect(await repository.listCommonValues(project.id, 'colour', 5)).toEqual(['Yellow', 'Red']);
  });

  test('limits the log', async () => {
    expect(await listLogIds({ limit: 1 })).toEqual(['a_b']);
  });

  test.each([
    ['50%', ['É-1']],
    ['%', ['É-1']],
    ['_', ['a_b']],
    ['ГЛИНА', ['É-1']],
    [' red ', ['a_b']],
    ['granite', []],
  ])('matches the search text "%s" literally in any case', async (searchText, expectedIds) => {
    expect(await listLogIds({ searchText })).toEqual(expectedIds);
  });

  test('counts samples in a half-open time range', async () => {
    const capturedBetween = [older.capturedAt, newer.capturedAt];

    expect(await repository.countSamples({ projectId: project.id, capturedBetween })).toBe(1);
  });

  test('finds a sample by its ID in any case', async () => {
    expect(await repository.findSampleBySampleId(project.id, 'é-1')).toEqual(older);
  });

  test('keeps the children of an updated record', async () => {
    await repository.applyChanges({ save: { projects: [project], samples: [{ ...older, notes: '' }] } });

    expect(await repository.listSamplePhotos(older.id)).toHaveLength(2);
  });

  test('cascades a project removal to samples and photos', async () => {
    await repository.applyChanges({ remove: { projects: [project.id] } });

    expect(await repository.getRecord('samples', older.id)).toBeNull();
    expect(await repository.getRecord('photos', photos[0].id)).toBeNull();
  });

  test('applies nothing from changes that break the unique ID index', async () => {
    const save = {
      projects: [{ ...project, nextSeq: 50 }],
      samples: [buildSample(project.id, { sampleId: 'A_B' })],
    };

    await expect(repository.applyChanges({ save })).rejects.toThrow('UNIQUE');

    expect(await repository.getRecord('projects', project.id)).toEqual(project);
  });

  test('rejects a sample whose project does not exist', async () => {
    await expect(repository.applyChanges({ save: { samples: [buildSample('unknown')] } })).rejects.toThrow(
      'FOREIGN KEY',
    );
  });

  test('saves more records than fit in one statement', async () => {
    const samples = Array.from({ length: 450 }, (_, index) =>
      buildSample(project.id, { sampleId: `N${index}` }),
    );

    await repository.applyChanges({ save: { samples } });

    expect(await repository.countSamples({ projectId: project.id })).toBe(452);
  });

  test('counts the samples changed since the last backup', async () => {
    const projects = [{ ...project, lastBackupAt: older.updatedAt }];

    await repository.applyChanges({
      save: { projects, samples: [{ ...newer, updatedAt: newer.capturedAt }] },
    });

    expect(await repository.getProjectSummary(project.id)).toMatchObject({ changedSampleCount: 1 });
  });

  test('lists the path of every photo', async () => {
    expect((await repository.listPhotoPaths()).sort()).toEqual(photos.map((photo) => photo.fileUri).sort());
  });

  test('removes an edit draft with its sample and keeps the capture draft', async () => {
    const captureDraft = {
      id: project.id,
      projectId: project.id,
      editedSampleUuid: null,
      form: { texts: { notes: 'a\0b' } },
      updatedAt: older.updatedAt,
    };
    await repository.applyChanges({
      save: { drafts: [captureDraft, { ...captureDraft, id: older.id, editedSampleUuid: older.id }] },
    });

    await repository.applyChanges({ remove: { samples: [older.id] } });

    expect(await repository.listRecords('drafts')).toEqual([captureDraft]);
  });

  test('matches a planned point with the sample taken for it, or else the one with its ID', async () => {
    const plannedPoints = ['P-1', 'é-1', 'a_b'].map((pointId) => buildPlannedPoint(project.id, { pointId }));

    await repository.applyChanges({ save: { plannedPoints, samples: [{ ...newer, plannedId: 'P-1' }] } });

    const sampleUuids = [newer.id, older.id, null];
    expect(await repository.listPlannedPoints(project.id)).toEqual(
      expect.arrayContaining(
        plannedPoints.map((point, index) => ({ ...point, sampleUuid: sampleUuids[index] })),
      ),
    );
    expect(await repository.getProjectSummary(project.id)).toMatchObject({
      sampleCount: 2,
      plannedCount: 3,
      sampledPlannedCount: 2,
    });
  });

  test('lists the IDs that samples and planned points use', async () => {
    await repository.applyChanges({ save: { plannedPoints: [buildPlannedPoint(project.id)] } });

    expect(await repository.listUsedIdKeys(project.id, ['A_B', 'SS-001', 'p-1'])).toEqual(['a_b', 'p-1']);
  });

  test('merges settings', async () => {
    await repository.applyChanges({ settings: { accuracyWarnM: 5, placeLookup: false } });
    await repository.applyChanges({ settings: { placeLookup: true } });

    expect(await repository.getSettings()).toEqual({ accuracyWarnM: 5, placeLookup: true });
  });
});
