import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { isBasemapUnavailable, loadBasemap } from '@/services/map/basemap';
import { importSiteMap } from '@/services/siteMaps/importSiteMap';

import { PNG_TILE_TYPE, buildMbtilesFile, buildPickedFile, buildPmtilesFile } from '../../fakes/tileFiles';
import { createTestContext } from '../../support/testContext';

const FILE_BUILDERS = {
  mbtiles: () => buildMbtilesFile({ tiles: [[14, 0, 0]] }),
  pmtiles: async () =>
    buildPmtilesFile({ tileType: PNG_TILE_TYPE, minZoom: 14, maxZoom: 14, bounds: [10, 20, 11, 21] }),
};

async function importMap(format) {
  const { context } = await createTestContext();
  const pickedFile = buildPickedFile(context.fileStorage, 'Pit 3', await FILE_BUILDERS[format]());
  return { context, siteMap: await importSiteMap(context, pickedFile) };
}

async function loadStyle(format) {
  const { context, siteMap } = await importMap(format);
  return { siteMap, mapStyle: (await loadBasemap(context, siteMap.id)).mapStyle };
}

describe.each(['mbtiles', 'pmtiles'])('the style with a site map in %s', (format) => {
  test('passes the validator', async () => {
    expect(validateStyleMin((await loadStyle(format)).mapStyle)).toEqual([]);
  });

  test('draws the map above the world and beyond its last zoom', async () => {
    const { mapStyle } = await loadStyle(format);

    expect(mapStyle.sources.siteMap.maxzoom).toBe(14);
    expect(mapStyle.layers.at(-1)).toEqual({ id: 'siteMap', type: 'raster', source: 'siteMap' });
  });
});

test('an MBTiles source has an absolute path', async () => {
  const { mapStyle, siteMap } = await loadStyle('mbtiles');

  expect(mapStyle.sources.siteMap.tiles).toEqual([
    `mbtiles:///documents/${siteMap.fileUri}?tile={z}/{x}/{y}`,
  ]);
});

test('a PMTiles source has a file URI', async () => {
  const { mapStyle, siteMap } = await loadStyle('pmtiles');

  expect(mapStyle.sources.siteMap.url).toBe(`pmtiles://file:///documents/${siteMap.fileUri}`);
});

test.each([
  ['missing', (storage, { fileUri }) => storage.deleteFile(fileUri)],
  ['overwritten', (storage, { fileUri, sizeBytes }) => storage.putFile(fileUri, new Uint8Array(sizeBytes))],
])('falls back to the world map when the file is %s', async (_description, corruptFile) => {
  const { context, siteMap } = await importMap('mbtiles');
  await corruptFile(context.fileStorage, siteMap);

  const { mapStyle } = await loadBasemap(context, siteMap.id);

  expect(Object.keys(mapStyle.sources)).toEqual(['world']);
});

test.each([
  ['over the site map', false, { lat: 20.5, lon: 10.5 }, 19],
  ['beside the site map', true, { lat: 20.5, lon: 12 }, 19],
  ['below the first zoom of the site map', true, { lat: 20.5, lon: 10.5 }, 12],
])('offline and %s, the banner shows: %s', async (_description, expected, center, zoom) => {
  const { context, siteMap } = await importMap('pmtiles');
  const basemap = await loadBasemap(context, siteMap.id);

  expect(isBasemapUnavailable({ ...basemap, isConnected: false }, { center, zoom })).toBe(expected);
});
