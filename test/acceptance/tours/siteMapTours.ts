import { crc32, deflateSync } from 'node:zlib';

import { buildMbtilesFile, buildPmtilesFile } from '../../fakes/tileFiles';
import { setScenario } from '../support/openPreview';
import { chooseFiles } from '../support/previewFiles';

const TILE_SIZE_PX = 256;

function buildPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A greyscale PNG of diagonal bands. */
function buildTileImage() {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0, 0]);
  header.writeUInt32BE(TILE_SIZE_PX, 0);
  header.writeUInt32BE(TILE_SIZE_PX, 4);
  const indexes = [...Array(TILE_SIZE_PX).keys()];
  const scanlines = indexes.flatMap((y) => [0, ...indexes.map((x) => 130 + ((x + y) % 32) * 3)]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildPngChunk('IHDR', header),
    buildPngChunk('IDAT', deflateSync(Buffer.from(scanlines))),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** The nine zoom 14 tiles around the demo project. */
function buildSiteFile() {
  const offsets = [-1, 0, 1];
  return buildMbtilesFile({
    tiles: offsets.flatMap((column) => offsets.map((row) => [14, 13_720 + column, 6720 + row])),
    tileData: buildTileImage(),
    metadata: { attribution: '&copy; <a href="https://example.org">North Ridge drone survey</a>' },
  });
}

function addMap(app, name, bytes) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  return chooseFiles(app.page, () => app.tap('Add a map'), file);
}

async function openSiteMaps(app) {
  await app.openItem('Settings');
  await app.tap(/^Site maps/);
}

export const SITE_MAP_TOURS = [
  {
    name: 'site map on the map',
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      await app.tap('Map');
      await setScenario(app.page, 'network', 'offline');
      await app.expectText('Basemap unavailable offline');
      await visit('site-map-banner');
      await addMap(app, 'North Ridge orthophoto.mbtiles', await buildSiteFile());
      await app.expectText('© North Ridge drone survey');
      await app.getText('Basemap unavailable offline').waitFor({ state: 'hidden' });
      await visit('site-map-shown');
      await app.tap('Layers');
      await app.getControl('North Ridge orthophoto', 'radio').scrollIntoViewIfNeeded();
      await visit('site-map-choices');
    },
  },
  {
    name: 'site maps in settings',
    options: {},
    async walk(app, visit) {
      await openSiteMaps(app);
      await app.expectText('No site maps yet');
      await visit('site-maps-empty');
      await addMap(app, 'roads.pmtiles', buildPmtilesFile());
      await app.expectText(/holds vector tiles/);
      await visit('site-maps-refused');
      await app.tap('OK');
      await addMap(app, 'Regional_geology_1-250000_sheet_SH51-09.mbtiles', await buildMbtilesFile());
      await app.expectText('Shown on the map');
      await addMap(app, 'North Ridge orthophoto.mbtiles', await buildSiteFile());
      await app.expectText(/^2 maps/);
      await app.getText('Map added').waitFor({ state: 'hidden' });
      await visit('site-maps-list');
      await app.tap('Delete North Ridge orthophoto');
      await visit('site-maps-delete');
      await app.tap('Delete');
      await app.expectText(/^1 map/);
    },
  },
];
