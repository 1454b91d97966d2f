import { buildSample } from '../../support/builders';
import { createTestContext } from '../../support/testContext';
import { exportFile } from './exportReaders';

async function exportFeatures(...sampleOverrides) {
  const fixture = await createTestContext({ project: { name: 'Pit "A"' } });
  const samples = sampleOverrides.map((overrides) => buildSample(fixture.project.id, overrides));
  await fixture.context.commitChanges({ save: { samples } });
  const { bytes } = await exportFile(fixture, { format: 'geojson' });
  return JSON.parse(Buffer.from(bytes).toString()).features;
}

test('writes a point as longitude and latitude, to six decimals', async () => {
  const [feature] = await exportFeatures({ lat: -33.12345678, lon: 151.2 });

  expect(feature.geometry).toEqual({ type: 'Point', coordinates: [151.2, -33.123457] });
});

test('keeps the type of each property', async () => {
  const [feature] = await exportFeatures({ sampleId: '0042' });

  expect(feature.properties).toMatchObject({
    SampleID: '0042',
    Alt: 120,
    Lithology: null,
    CapturedAt: '2026-03-01T12:00:00+10:00',
  });
});

test('writes one feature per sample across batches', async () => {
  const overrides = Array.from({ length: 250 }, (_, index) => ({ sampleId: `S${index}` }));

  expect(await exportFeatures(...overrides)).toHaveLength(250);
});
