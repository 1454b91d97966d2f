import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { isBasemapUnavailable, prepareWorldTiles } from '@/services/map/basemap';
import { buildMapStyle } from '@/services/map/mapStyle';
import {
  buildGridOverlay,
  buildGuidanceOverlay,
  buildPinOverlay,
  buildSelectionOverlay,
  buildUserOverlay,
} from '@/services/map/overlays';
import { WORLD_TILES_PATH } from '@/services/storage/storagePaths';

import { buildPmtilesFile } from '../../fakes/tileFiles';
import { buildFix } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';

const TILES_URL = 'pmtiles://file:///documents/basemap/world-v1.pmtiles';

test.each([TILES_URL, null])(
  'the style for %s, with every overlay, passes the validator',
  (worldTilesUrl) => {
    const style = buildMapStyle(worldTilesUrl);
    const overlays = [
      buildGridOverlay([]),
      buildUserOverlay(buildFix(), false),
      buildGuidanceOverlay(buildFix(), buildFix()),
      buildPinOverlay([]),
      buildSelectionOverlay(undefined),
    ];
    for (const { id, data, layers } of overlays) {
      style.sources[id] = { type: 'geojson', data };
      style.layers.push(...layers);
    }

    expect(validateStyleMin(style)).toEqual([]);
  },
);

test('the style has no source without tiles', () => {
  expect(buildMapStyle(null).sources).toEqual({});
});

describe('prepareWorldTiles', () => {
  test('copies the tiles once', async () => {
    const { context, platform } = await createTestContext();

    await prepareWorldTiles(context);

    expect(await prepareWorldTiles(context)).toBe(TILES_URL);
    expect(platform.bundledAssets.copyWorldTiles).toHaveBeenCalledTimes(1);
  });

  test('replaces a copy that was cut short', async () => {
    const { context, platform } = await createTestContext();
    platform.fileStorage.putFile(WORLD_TILES_PATH, buildPmtilesFile().slice(0, -1));

    await prepareWorldTiles(context);

    expect(await platform.fileStorage.readFile(WORLD_TILES_PATH)).toEqual(buildPmtilesFile());
  });

  test('returns null when the tiles cannot be copied', async () => {
    const { context, platform } = await createTestContext();
    platform.bundledAssets.copyWorldTiles.mockRejectedValue(new Error('ENOSPC'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    expect(await prepareWorldTiles(context)).toBeNull();
  });
});

test.each([
  [null, true, 2, true],
  [TILES_URL, false, 16, true],
  [TILES_URL, false, 2, false],
  [TILES_URL, true, 16, false],
])(
  'with tiles %s, connected %s, at zoom %d the banner shows: %s',
  (worldTilesUrl, isConnected, zoom, expected) => {
    expect(isBasemapUnavailable({ worldTilesUrl, isConnected }, { center: { lat: 0, lon: 0 }, zoom })).toBe(
      expected,
    );
  },
);
