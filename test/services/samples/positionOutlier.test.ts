import { detectOutlier } from '@/services/samples/positionOutlier';

import { moveNorth } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';

const SITE = { lat: -33.5, lon: 18.4 };

async function detectNearSite(position, { isSameSample = false } = {}) {
  const { context, project, insertSample } = await createTestContext();
  const sample = await insertSample(SITE);
  return detectOutlier(
    context,
    { projectId: project.id, sampleUuid: isSameSample ? sample.id : 'new' },
    position,
  );
}

test('accepts a position within 50 km of a sample', async () => {
  expect(await detectNearSite({ ...SITE, lat: moveNorth(SITE.lat, 49_000) })).toBeNull();
});

test('reports the distance of a position beyond 50 km', async () => {
  expect(await detectNearSite({ ...SITE, lat: moveNorth(SITE.lat, 51_000) })).toEqual({
    distanceM: expect.closeTo(51_000, -2),
    correction: undefined,
  });
});

test.each([
  [{ lat: 33.5, lon: 18.4 }, 'Latitude sign flipped'],
  [{ lat: -33.5, lon: -18.4 }, 'Longitude sign flipped'],
  [{ lat: 18.4, lon: -33.5 }, 'Latitude and longitude swapped'],
])('corrects %j as "%s"', async (position, label) => {
  expect((await detectNearSite(position)).correction).toEqual({ label, coordinates: SITE });
});

test('does not compare a sample with its own old position', async () => {
  expect(await detectNearSite({ lat: 50, lon: 0 }, { isSameSample: true })).toBeNull();
});
