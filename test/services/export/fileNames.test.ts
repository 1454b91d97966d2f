import * as fc from 'fast-check';

import { assignPhotoStems, buildExportFileName } from '@/services/export/fileNames';

import { createTestContext } from '../../support/testContext';
import { exportKmz, exportXlsx } from './exportReaders';

function getStems(sampleIds) {
  const samples = sampleIds.map((sampleId, index) => ({ id: `uuid-${index}`, sampleId }));
  const stems = assignPhotoStems(samples);
  return samples.map((sample) => stems.get(sample.id));
}

test('names photos alike in the KMZ and the Photos sheet', async () => {
  const fixture = await createTestContext();
  await fixture.insertPhoto(await fixture.insertSample({ sampleId: 'BH1/0.5' }));
  await fixture.insertPhoto(await fixture.insertSample({ sampleId: 'BH1_0.5' }));

  const entryNames = Object.keys((await exportKmz(fixture)).entries).slice(1);
  const sheetNames = (await exportXlsx(fixture)).photos.rows.map((row) => `files/${row.File}`);

  expect(entryNames).toEqual(sheetNames);
  expect(entryNames.sort()).toEqual(['files/BH1-0.5_1.jpg', 'files/BH1_0.5_1.jpg']);
});

test('names a photo alike in every date range', async () => {
  const fixture = await createTestContext();
  await fixture.insertSample({ sampleId: 'A/1' });
  await fixture.insertPhoto(
    await fixture.insertSample({ sampleId: 'A:1', capturedAt: '2026-03-05T00:00:00.000Z' }),
  );

  const { entries } = await exportKmz(fixture, { from: '2026-03-05' });

  expect(Object.keys(entries)).toEqual(Object.keys((await exportKmz(fixture)).entries));
});

test('leaves a plain ID its own stem when an escaped ID collides with it', () => {
  expect(getStems(['É/1', 'e-1'])).toEqual(['E-1--2', 'e-1']);
});

test('gives any IDs ASCII stems that differ in every letter case', () => {
  const collidingId = fc.string({ unit: fc.constantFrom(...'aA/-.2я'), minLength: 1, maxLength: 4 });
  const anyId = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(fc.uniqueArray(fc.oneof(collidingId, anyId), { maxLength: 60, size: 'max' }), (sampleIds) => {
      const stems = getStems(sampleIds);

      expect(stems.filter((stem) => !/^\w[\w.-]*$/.test(stem))).toEqual([]);
      expect(new Set(stems.map((stem) => stem.toLowerCase())).size).toBe(sampleIds.length);
    }),
    { seed: 1 },
  );
});

test.each([
  ['North Ridge soil grid', 'North-Ridge-soil-grid'],
  ['../Côte: #2?', 'Cote-2'],
  ['粘土', 'Samples'],
])('names the file of the project %s', (projectName, expectedStem) => {
  expect(buildExportFileName(projectName, 'pdf', new Date(2026, 2, 2, 8, 30))).toBe(
    `${expectedStem}_2026-03-02_0830.pdf`,
  );
});
