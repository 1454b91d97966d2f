import { createTestContext } from '../../support/testContext';
import { exportXlsx } from './exportReaders';

const UNIX_EPOCH_SERIAL_DAY = 25_569;

function formatSerialDate(serialDay) {
  return new Date(Math.round((serialDay - UNIX_EPOCH_SERIAL_DAY) * 86_400) * 1000).toISOString().slice(0, 19);
}

let fixture;
beforeEach(async () => {
  fixture = await createTestContext();
});

test('has the Samples and Photos sheets with their columns', async () => {
  await fixture.insertSample();

  const { sheetNames, samples, photos } = await exportXlsx(fixture);

  expect(sheetNames).toEqual(['Samples', 'Photos']);
  expect(samples.columns.join(' ')).toBe(
    'SampleID Type Lat Lon Alt AccuracyM Source CapturedAt Description Lithology Colour Moisture Condition Notes PlaceName PhotoCount',
  );
  expect(photos.columns).toEqual(['SampleID', 'File', 'Lat', 'Lon', 'TakenAt']);
});

test('writes every field of a sample, with numbers as number cells', async () => {
  const text = { description: 'a', lithology: 'b', colour: 'c', moisture: 'd', condition: 'e', notes: 'f' };
  await fixture.insertPhoto(await fixture.insertSample({ ...text, placeName: 'g' }));

  expect((await exportXlsx(fixture)).samples.rows).toEqual([
    {
      SampleID: 'SS-001',
      Type: 'soil',
      Lat: -33.5,
      Lon: 151.2,
      Alt: 120,
      AccuracyM: 4,
      Source: 'gps',
      CapturedAt: expect.any(Number),
      Description: 'a',
      Lithology: 'b',
      Colour: 'c',
      Moisture: 'd',
      Condition: 'e',
      Notes: 'f',
      PlaceName: 'g',
      PhotoCount: 1,
    },
  ]);
});

test('leaves an unknown altitude and accuracy empty', async () => {
  await fixture.insertSample({ altitude: null, accuracyM: null, positionSource: 'manual' });

  const [row] = (await exportXlsx(fixture)).samples.rows;

  expect([row.Alt, row.AccuracyM, row.Source]).toEqual([undefined, undefined, 'manual']);
});

test.each(['03-11', '0042', '1E5', '=A1', '_x000D_', '__proto__'])(
  'keeps the ID %s as text',
  async (sampleId) => {
    await fixture.insertSample({ sampleId });

    const [cells] = (await exportXlsx(fixture)).samples.cells;

    expect(cells.SampleID).toMatchObject({ value: sampleId, isFormula: false });
  },
);

test('writes each capture time as a date cell at its own offset', async () => {
  await fixture.insertSample({ sampleId: 'A', capturedAt: '2026-03-01T22:30:00.000Z' });
  await fixture.insertSample({
    sampleId: 'B',
    capturedAt: '2026-03-03T02:00:00.000Z',
    capturedAtOffsetMinutes: -300,
  });

  const { cells } = (await exportXlsx(fixture)).samples;

  expect(
    cells.map(({ CapturedAt }) => [formatSerialDate(CapturedAt.value), CapturedAt.numberFormat]),
  ).toEqual([
    ['2026-03-02T08:30:00', 'yyyy-mm-dd hh:mm "+10:00"'],
    ['2026-03-02T21:00:00', 'yyyy-mm-dd hh:mm "-05:00"'],
  ]);
});

test('lists each photo with its own position and time, also when photos are excluded', async () => {
  await fixture.insertPhoto(await fixture.insertSample(), {
    lat: 1.5,
    lon: 2.5,
    takenAt: '2026-03-05T00:00:00.000Z',
  });

  const { rows } = (await exportXlsx(fixture, { includePhotos: false })).photos;

  expect(rows.map((row) => ({ ...row, TakenAt: formatSerialDate(row.TakenAt) }))).toEqual([
    { SampleID: 'SS-001', File: 'SS-001_1.jpg', Lat: 1.5, Lon: 2.5, TakenAt: '2026-03-05T10:00:00' },
  ]);
});
