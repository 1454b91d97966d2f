import { removeUnusedFiles } from '@/services/recovery/fileCleanup';
import { toPlainAttribution } from '@/services/siteMaps/attribution';
import { importSiteMap } from '@/services/siteMaps/importSiteMap';

import { PNG_TILE_TYPE, buildMbtilesFile, buildPickedFile, buildPmtilesFile } from '../../fakes/tileFiles';
import { createSqlDatabase } from '../../support/sqlRepository';
import { createTestContext } from '../../support/testContext';

const PAGE_BYTES = 4096;

let context;
let fileStorage;

const importFile = (bytes, name = 'Pit 3.mbtiles') =>
  importSiteMap(context, buildPickedFile(fileStorage, name, bytes));
const buildRasterPmtiles = (options = {}) => buildPmtilesFile({ tileType: PNG_TILE_TYPE, ...options });
const listStoredPaths = () => [...fileStorage.files.keys()];

async function buildUnrelatedDatabase() {
  const database = await createSqlDatabase();
  database.run('CREATE TABLE notes (text)');
  return database.export();
}

beforeEach(async () => {
  ({ context } = await createTestContext());
  ({ fileStorage } = context);
});

test('stores an MBTiles file with its name, size, bounds and attribution', async () => {
  const bytes = await buildMbtilesFile({
    metadata: { bounds: '121.4, -30.8, 121.5, -30.7', attribution: '&copy; <b>Survey</b>' },
  });

  const siteMap = await importFile(bytes);

  expect(await context.repository.listRecords('siteMaps')).toEqual([siteMap]);
  expect(siteMap).toMatchObject({ name: 'Pit 3', sizeBytes: bytes.length, attribution: '© Survey' });
  expect(siteMap).toMatchObject({ west: 121.4, south: -30.8, east: 121.5, north: -30.7 });
});

test('keeps only the stored copy', async () => {
  const { fileUri } = await importFile(await buildMbtilesFile());

  expect(listStoredPaths()).toEqual([fileUri]);
});

test.each([
  ['no metadata rows', { metadata: {} }],
  ['no metadata table', { metadata: null }],
  ['wrong metadata rows', { metadata: { bounds: '1,2,3', minzoom: 'x', maxzoom: '18' } }],
  ['tiles in a view', { hasTileView: true }],
])('measures an MBTiles file with %s from its tiles', async (_description, options) => {
  const tiles = [
    [1, 1, 0],
    [2, 3, 1],
  ];

  const siteMap = await importFile(await buildMbtilesFile({ tiles, ...options }));

  expect(siteMap).toMatchObject({ minZoom: 1, maxZoom: 2, west: 90, east: 180, north: 0 });
  expect(siteMap.south).toBeCloseTo(-66.51326);
});

test('reads a PMTiles file from its header and metadata, whatever its extension', async () => {
  const bytes = buildRasterPmtiles({
    minZoom: 12,
    maxZoom: 17,
    bounds: [10, 20, 11, 21],
    metadata: { attribution: '<a href="https://example.org">Survey</a>' },
  });

  const siteMap = await importFile(bytes, 'download.bin');

  expect(siteMap).toMatchObject({ format: 'pmtiles', minZoom: 12, maxZoom: 17, attribution: 'Survey' });
  expect(siteMap).toMatchObject({ west: 10, south: 20, east: 11, north: 21 });
});

describe.each([
  ['a text file', /not an MBTiles or PMTiles/, async () => Buffer.from('id,lat,lon')],
  ['an empty file', /not an MBTiles or PMTiles/, async () => new Uint8Array()],
  ['another SQLite database', /not an MBTiles or PMTiles/, buildUnrelatedDatabase],
  ['vector MBTiles', /vector tiles/, () => buildMbtilesFile({ tileData: Buffer.from('1f8b08', 'hex') })],
  [
    'MBTiles of TIFF images',
    /not PNG, JPEG or WebP/,
    () => buildMbtilesFile({ tileData: Buffer.from('II*') }),
  ],
  ['MBTiles with no tiles', /no tiles/, () => buildMbtilesFile({ tiles: [] })],
  ['truncated MBTiles', /cut short/, async () => (await buildMbtilesFile()).slice(0, -PAGE_BYTES)],
  ['MBTiles with a corrupt page', /damaged/, async () => (await buildMbtilesFile()).fill(0xff, -PAGE_BYTES)],
  ['vector PMTiles', /vector tiles/, async () => buildPmtilesFile()],
  ['truncated PMTiles', /cut short/, async () => buildRasterPmtiles().slice(0, -1)],
  ['PMTiles with a corrupt directory', /damaged/, async () => buildRasterPmtiles().fill(0xff, 127)],
])('%s', (_description, expectedMessage, buildFile) => {
  test('is refused with the cause, and leaves no file', async () => {
    await expect(importFile(await buildFile())).rejects.toThrow(expectedMessage);

    expect(listStoredPaths()).toEqual([]);
  });
});

test('checks free space before copying', async () => {
  const pickedFile = buildPickedFile(fileStorage, 'Pit 3.pmtiles', buildRasterPmtiles());

  await expect(importSiteMap(context, { ...pickedFile, sizeBytes: 100e9 })).rejects.toThrow(
    /Storage is full/,
  );

  expect(pickedFile.copyTo).not.toHaveBeenCalled();
});

test('leaves no file when the row cannot be stored', async () => {
  jest.spyOn(context.repository, 'applyChanges').mockRejectedValue(new Error('disk I/O error'));

  await expect(importFile(buildRasterPmtiles())).rejects.toThrow('disk I/O error');

  expect(listStoredPaths()).toEqual([]);
});

test('the start-up clean-up deletes only the map files that no row refers to', async () => {
  const { fileUri } = await importFile(buildRasterPmtiles());
  fileStorage.putFile('maps/orphan.pmtiles', buildRasterPmtiles());

  await removeUnusedFiles(context, Date.now() + 1);

  expect(listStoredPaths()).toEqual([fileUri]);
});

test.each([
  ['A<br>B &amp; C &#169; &#xA9;', 'A B & C © ©'],
  ['slope < 5 &unknown; &#99999999;', 'slope < 5 &unknown; &#99999999;'],
  [' <p></p> ', null],
  [{ text: 'Survey' }, null],
])('the attribution %j is shown as %j', (html, expectedText) => {
  expect(toPlainAttribution(html)).toBe(expectedText);
});
