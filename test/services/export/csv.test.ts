import { parse } from 'papaparse';

import { SAMPLE_FIELDS } from '@/services/export/exportFields';

import { buildSample } from '../../support/builders';
import { createTestContext } from '../../support/testContext';
import { exportFile } from './exportReaders';

async function exportCsv(...sampleOverrides) {
  const fixture = await createTestContext();
  const samples = sampleOverrides.map((overrides) => buildSample(fixture.project.id, overrides));
  await fixture.context.commitChanges({ save: { samples } });
  const { bytes } = await exportFile(fixture, { format: 'csv' });
  const text = Buffer.from(bytes).toString();
  const { data, meta } = parse(text, { header: true, skipEmptyLines: true });
  return { bytes, text, rows: data, columns: meta.fields };
}

test('starts with a UTF-8 byte order mark', async () => {
  expect([...(await exportCsv({})).bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("has the field table's columns", async () => {
  expect((await exportCsv({})).columns).toEqual(SAMPLE_FIELDS.map((field) => field.columnName));
});

test.each(['=A1', '+1+1', '-2+3', '@SUM(A1)', '\t=A1', '=A1\nsecond line'])(
  'marks %j as text',
  async (notes) => {
    expect((await exportCsv({ notes })).rows[0].Notes).toBe(`'${notes}`);
  },
);

test('writes negative numbers bare, and a missing value as an empty cell', async () => {
  expect((await exportCsv({ lon: -45.25, altitude: null })).text).toContain(',-33.5,-45.25,,4,');
});

test('preserves quotes, commas, line breaks and non-ASCII text', async () => {
  const notes = 'глина, "wet"\n砂 🪨';

  expect((await exportCsv({ notes })).rows[0].Notes).toBe(notes);
});

test('writes one row per sample across batches', async () => {
  const { rows } = await exportCsv(...Array.from({ length: 250 }, (_, index) => ({ sampleId: `S${index}` })));

  expect(rows).toHaveLength(250);
});
