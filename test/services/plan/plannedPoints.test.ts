import { loadMapPins } from '@/services/map/mapPins';
import { getArrowRotation, getGuidance } from '@/services/plan/guidance';
import {
  findNearestPendingPoint,
  getPointStatus,
  removePlan,
  setSkipReason,
  sortPlannedPoints,
} from '@/services/plan/plannedPoints';
import { deleteSample } from '@/services/samples/deleteSample';
import { createPlannedForm } from '@/services/samples/followOnForms';
import { createCaptureForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';

import { buildPlannedPoint } from '../../support/builders';
import { GPS_POSITION, buildFix, moveNorth, withTexts } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';
import { backUpProject, createEmptyInstall, restoreArchive } from '../backup/backupFixtures';
import { exportXlsx } from '../export/exportReaders';

const ORIGIN = { lat: -33.5, lon: 151.2 };

let testContext, context, project, points;

const listStatuses = async () =>
  sortPlannedPoints(await context.repository.listPlannedPoints(project.id), null).map(getPointStatus);

/** Samples SS-001 from 5 m north of it. */
async function sampleFirstPoint(texts = {}) {
  const form = withTexts(await createPlannedForm(context, project.id, 'SS-001'), texts);
  return saveSample(context, {
    form,
    position: { ...GPS_POSITION, ...ORIGIN, lat: moveNorth(ORIGIN.lat, 5) },
  });
}

beforeEach(async () => {
  testContext = await createTestContext();
  ({ context, project } = testContext);
  points = [0, 200, 100].map((northM, index) =>
    buildPlannedPoint(project.id, { pointId: `SS-00${index + 1}`, lat: moveNorth(ORIGIN.lat, northM) }),
  );
  await context.commitChanges({ save: { plannedPoints: points } });
});

test('the form for a planned point has its ID and not its position', async () => {
  expect(await createPlannedForm(context, project.id, 'SS-002')).toMatchObject({
    fixedPosition: null,
    texts: { sampleId: 'SS-002', lat: '' },
  });
});

test('a point is sampled even when its sample is given another ID', async () => {
  await sampleFirstPoint({ sampleId: '204501' });

  expect(await listStatuses()).toEqual(['sampled', 'pending', 'pending']);
});

test('deleting the sample makes its point pending again', async () => {
  await deleteSample(context, (await sampleFirstPoint()).id);

  expect(await listStatuses()).toEqual(['pending', 'pending', 'pending']);
});

test('a point that was skipped and then sampled is pending once its sample is deleted', async () => {
  await setSkipReason(context, points[0].id, 'Gate locked');

  await deleteSample(context, (await sampleFirstPoint()).id);

  expect(await listStatuses()).toEqual(['pending', 'pending', 'pending']);
});

test('the ID suggestion skips a long run of planned IDs', async () => {
  const plannedPoints = Array.from({ length: 97 }, (_, index) =>
    buildPlannedPoint(project.id, { pointId: `ss-${String(index + 4).padStart(3, '0')}` }),
  );
  await context.commitChanges({ save: { plannedPoints } });

  expect((await createCaptureForm(context, project.id)).texts.sampleId).toBe('SS-101');
});

test('the nearest pending point is neither sampled nor skipped', async () => {
  await sampleFirstPoint();
  await setSkipReason(context, points[2].id, 'No access');

  expect(await findNearestPendingPoint(context, project.id, ORIGIN)).toMatchObject({ pointId: 'SS-002' });
});

test('the list is sorted by distance', () => {
  expect(sortPlannedPoints(points, ORIGIN).map((point) => point.pointId)).toEqual([
    'SS-001',
    'SS-003',
    'SS-002',
  ]);
});

test('a sampled point has only its sample pin on the map', async () => {
  await sampleFirstPoint();

  expect((await loadMapPins(context, project.id)).map((pin) => pin.kind)).toEqual([
    'soil',
    'pending',
    'pending',
  ]);
});

test('removing the plan keeps the samples', async () => {
  const sample = await sampleFirstPoint();

  await removePlan(context, project.id);

  expect(await listStatuses()).toEqual([]);
  expect(await context.repository.listSamples(project.id)).toEqual([sample]);
});

test('the workbook has the plan on its own sheet, with each status and offset', async () => {
  await sampleFirstPoint();
  await setSkipReason(context, points[1].id, 'No access');

  const { samples, plan } = await exportXlsx(testContext);

  expect(samples.rows).toHaveLength(1);
  expect(plan.rows).toMatchObject([
    { PointID: 'SS-001', Status: 'sampled', SampleID: 'SS-001', OffsetM: 5 },
    { PointID: 'SS-002', Status: 'skipped', SkipReason: 'No access' },
    { PointID: 'SS-003', Status: 'pending' },
  ]);
});

test('a backup restores the plan with its statuses', async () => {
  await sampleFirstPoint();
  await setSkipReason(context, points[1].id, 'No access');
  const target = createEmptyInstall();

  await restoreArchive(target, (await backUpProject(testContext))[0]);

  expect(await target.repository.listPlannedPoints(project.id)).toEqual(
    await context.repository.listPlannedPoints(project.id),
  );
});

test.each([
  [3, true],
  [5, false],
])('with a ±4 m fix %d m from the target, the user has arrived: %s', (distanceM, expected) => {
  expect(getGuidance(buildFix(), { ...ORIGIN, lat: moveNorth(ORIGIN.lat, distanceM) }).hasArrived).toBe(
    expected,
  );
});

test.each([
  [10, 350, 20],
  [90, null, 90],
])('a bearing of %d° at heading %s turns the arrow %d°', (bearing, heading, expected) => {
  expect(getArrowRotation(bearing, heading)).toBe(expected);
});
