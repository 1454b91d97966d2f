import { execFileSync } from 'node:child_process';

import { readKmz, readXlsx } from '../services/export/exportReaders';
import { openNewProject } from './support/appPage';

const SAMPLE_IDS = ['SS-001', 'SS-002', 'SS-003'];

async function exportThreeSamples(formatLabel) {
  const app = await openNewProject({ geolocation: { latitude: -33.5, longitude: 151.2, accuracy: 4 } });
  for (const sampleId of SAMPLE_IDS)
    await app.captureSample({ Description: `Bag ${sampleId}` }, { hasPhoto: true });
  return (await app.exportFile(formatLabel)).bytes;
}

test('8. the KMZ has three placemarks in lon,lat order, and their photos', async () => {
  const { entries, placemarks } = readKmz(await exportThreeSamples('KMZ'));

  expect(placemarks).toMatchObject(
    SAMPLE_IDS.map((name) => ({ name, coordinates: expect.stringMatching(/^151\.2,-33\.5/) })),
  );
  expect(Object.keys(entries)).toEqual(['doc.kml', ...SAMPLE_IDS.map((id) => `files/${id}_1.jpg`)]);
});

test('9. the Samples sheet has three rows and the specified columns', async () => {
  const { samples } = readXlsx(await exportThreeSamples('Excel'));

  expect(samples.columns.join(' ')).toBe(
    'SampleID Type Lat Lon Alt AccuracyM Source CapturedAt Description Lithology Colour Moisture Condition Notes PlaceName PhotoCount',
  );
  expect(samples.rows).toMatchObject(SAMPLE_IDS.map((SampleID) => ({ SampleID, Lat: -33.5, PhotoCount: 1 })));
});

test('10. the PDF has a cover, then three sample sections with photos', async () => {
  const input = await exportThreeSamples('PDF');

  const output = execFileSync(process.execPath, [require.resolve('./support/readPdf.mjs')], { input });
  const [cover, ...pages] = JSON.parse(output.toString().trim().split('\n').at(-1));

  expect(cover.text).toContain('North Ridge');
  expect(pages.flatMap(({ text }) => text.match(/Bag SS-\d+/g))).toEqual(SAMPLE_IDS.map((id) => `Bag ${id}`));
  expect(pages.reduce((sum, page) => sum + page.imageCount, 0)).toBe(3);
});
