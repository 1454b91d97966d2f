import { strFromU8 } from 'fflate';
import { parse } from 'papaparse';

import { createTestContext } from '../../support/testContext';
import { exportFile, exportKmz, exportPdf, exportXlsx } from './exportReaders';

const BASE_COLUMN_COUNT = 16;

async function createFixture(sampleFields) {
  const fixture = await createTestContext({ project: { isDepthEnabled: true, isQcEnabled: true } });
  await fixture.insertSample(sampleFields);
  return fixture;
}

test.each([
  [{}, []],
  [{ depthFrom: 0, depthUnit: 'ft' }, ['DepthFrom', 'DepthUnit']],
  [{ qcRole: 'blank', collectedBy: 'Crew 2' }, ['CollectedBy', 'QCType']],
])('a sample with %j adds the columns %j after the base sixteen', async (fields, expected) => {
  const { samples } = await exportXlsx(await createFixture(fields));

  expect(samples.columns.slice(BASE_COLUMN_COUNT)).toEqual(expected);
});

test('the UTM display adds zone, easting and northing', async () => {
  const fixture = await createFixture({});
  await fixture.context.commitChanges({ settings: { coordFormat: 'utm' } });

  const { samples } = await exportXlsx(fixture);

  expect(samples.rows).toMatchObject([
    { Zone: '56 south', Easting: expect.closeTo(332_795, -0.1), Northing: expect.closeTo(6_291_831, -0.1) },
  ]);
});

test.each([
  ['KMZ', async (fixture) => (await exportKmz(fixture)).placemarks[0].attributes.LocationID],
  ['PDF', async (fixture) => (await exportPdf(fixture)).sections[0].rows['Location ID']],
  [
    'CSV',
    async (fixture) =>
      parse(strFromU8((await exportFile(fixture, { format: 'csv' })).bytes), { header: true }).data[0]
        .LocationID,
  ],
  [
    'GeoJSON',
    async (fixture) =>
      JSON.parse(strFromU8((await exportFile(fixture, { format: 'geojson' })).bytes)).features[0].properties
        .LocationID,
  ],
])('the %s holds an optional field', async (_name, readLocationId) => {
  expect(await readLocationId(await createFixture({ locationId: 'BH1' }))).toBe('BH1');
});
