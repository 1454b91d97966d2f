import { planExport } from '@/services/export/exportPlan';

import { buildPhoto } from '../../support/builders';
import { createTestContext } from '../../support/testContext';
import { buildRequest } from './exportReaders';

let fixture;
beforeEach(async () => {
  fixture = await createTestContext();
});

async function getPlan(overrides) {
  const days = await fixture.context.repository.listCaptureDayTotals(fixture.project.id);
  return planExport(days, buildRequest(fixture.project, overrides));
}

test.each([
  ['08:30 on the day, while UTC is a day behind', '2026-03-01T22:30:00.000Z', 600, 1],
  ['00:00 on the day', '2026-03-01T14:00:00.000Z', 600, 1],
  ['23:50 on the day, while UTC is a day ahead', '2026-03-03T04:50:00.000Z', -300, 1],
  ['23:59 on the day before', '2026-03-02T04:59:00.000Z', -300, 0],
  ['00:00 on the day after', '2026-03-02T14:00:00.000Z', 600, 0],
])('filters on local capture time: %s', async (_description, capturedAt, offsetMinutes, expectedCount) => {
  await fixture.insertSample({ capturedAt, capturedAtOffsetMinutes: offsetMinutes });

  expect((await getPlan({ from: '2026-03-02', to: '2026-03-02' })).sampleCount).toBe(expectedCount);
});

test('counts only the photos of samples in the range', async () => {
  await fixture.insertPhoto(await fixture.insertSample());
  await fixture.insertPhoto(
    await fixture.insertSample({ sampleId: 'B', capturedAt: '2026-04-01T00:00:00.000Z' }),
  );

  expect(await getPlan({ to: '2026-03-31' })).toMatchObject({ photoCount: 1, refusal: null });
});

test.each([
  [{ format: 'pdf' }, 300, false],
  [{ format: 'pdf' }, 301, true],
  [{ format: 'pdf', includePhotos: false }, 301, false],
  [{ format: 'kmz' }, 301, false],
])('for %j with %d photos, sets the size warning to %s', async (overrides, photoCount, expectedWarning) => {
  const sample = await fixture.insertSample();
  const photos = Array.from({ length: photoCount }, () => buildPhoto(sample));
  await fixture.context.commitChanges({ save: { photos } });

  expect((await getPlan(overrides)).hasSizeWarning).toBe(expectedWarning);
});

function planPhotos(photoCount, overrides) {
  const day = { capturedOn: '2026-03-01', sampleCount: 1, photoCount, photoBytes: photoCount * 700_000 };
  return planExport([day], buildRequest(fixture.project, overrides));
}

test.each([
  [{ format: 'pdf' }, 2_000, null],
  [{ format: 'pdf' }, 2_001, 'tooManyPdfPhotos'],
  [{ format: 'pdf', includePhotos: false }, 2_001, null],
  [{ format: 'kmz' }, 2_857, null],
  [{ format: 'kmz' }, 2_858, 'kmzTooLarge'],
  [{ format: 'kmz', hasSmallPhotos: true }, 2_858, null],
  [{ format: 'xlsx' }, 2_858, null],
])('for %j with %d photos of 700 kB, sets the refusal to %s', (overrides, photoCount, expectedRefusal) => {
  expect(planPhotos(photoCount, overrides).refusal).toBe(expectedRefusal);
});

test("adds the originals' sizes to a KMZ's estimate", () => {
  expect(planPhotos(10).estimatedBytes - planPhotos(0).estimatedBytes).toBe(7_000_000);
});
