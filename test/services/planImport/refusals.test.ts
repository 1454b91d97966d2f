import { zipSync } from 'fflate';

import { buildKml, buildPlacemark, buildWorkbook, readPlan } from './planFixtures';

const buildCsv = (pointCount) => `id,lat,lon\n${'A,1,2\n'.repeat(pointCount)}`;
const KML = buildKml(buildPlacemark('A') + buildPlacemark('B'));

test.each([
  ['Windows-1252 text', () => Buffer.from('id,lat,lon\nÉ1,1,2', 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', () => Buffer.from(buildCsv(1), 'utf16le'), 'CSV UTF-8'],
  ['an empty file', () => '', 'has no points'],
  ['a header alone', () => buildCsv(0), 'has no points'],
  ['truncated KML', () => KML.slice(0, KML.lastIndexOf('<Placemark>')), 'cut short'],
  ['malformed KML', () => buildKml('<Placemark id="a></Placemark>'), 'damaged'],
  ['truncated GeoJSON', () => '{"type":"Feature', 'cut short'],
  ['a truncated workbook', async () => (await buildWorkbook({ Plan: [[1]] })).subarray(0, 2000), 'cut short'],
  ['other JSON', () => '{"name":"A"}', 'cannot be imported'],
  ['other XML', () => '<html></html>', 'cannot be imported'],
  ['another zip', () => zipSync({ 'plan.shp': new Uint8Array(9) }), 'cannot be imported'],
  ['over 20 MB', () => Buffer.alloc(20_000_001), 'more than 20 MB'],
  [
    'over 20 MB unpacked',
    () => zipSync({ 'doc.kml': new Uint8Array(20_000_001) }, { level: 1 }),
    'more than 20 MB',
  ],
  ['20,001 rows', () => buildCsv(20_001), 'more than 20,000 points'],
  ['20,001 placemarks', () => buildKml(buildPlacemark('A').repeat(20_001)), 'more than 20,000 points'],
])('refuses %s', async (_form, buildContent, message) => {
  await expect(readPlan(await buildContent())).rejects.toThrow(message);
});

test('says how to convert an .xls file', async () => {
  await expect(readPlan('', 'plan.xls')).rejects.toThrow('Excel Workbook (.xlsx)');
});

test('accepts 20,000 rows', async () => {
  expect((await readPlan(buildCsv(20_000))).tables[0].rows).toHaveLength(20_000);
});
