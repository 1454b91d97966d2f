import { fireEvent, screen } from '@testing-library/react-native';

import { importSiteMap } from '@/services/siteMaps/importSiteMap';

import { PNG_TILE_TYPE, buildPickedFile, buildPmtilesFile } from '../fakes/tileFiles';
import { openMap, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const RASTER_FILE = buildPmtilesFile({ tileType: PNG_TILE_TYPE, metadata: { attribution: '<b>Survey</b>' } });

let testContext;
let platform;

const pickFile = (bytes) => buildPickedFile(platform.fileStorage, 'Pit 3.pmtiles', bytes);
const listSourceIds = () => Object.keys(platform.MapRenderer.getProps().mapStyle.sources);

async function storeChosenMap() {
  const siteMap = await importSiteMap(testContext.context, pickFile(RASTER_FILE));
  await testContext.context.commitChanges({ settings: { siteMapId: siteMap.id } });
  return siteMap;
}

async function addMap(bytes) {
  platform.documentPicker.pickDocument.mockResolvedValueOnce(pickFile(bytes));
  await pressControl('Add a map');
}

async function openSiteMaps() {
  await renderApp(platform);
  fireEvent.press(await screen.findByText('Settings'));
  await pressControl(/^Site maps/);
}

beforeEach(async () => {
  testContext = await createTestContext();
  ({ platform } = testContext);
  await testContext.insertSample();
});

describe('Settings', () => {
  test('lists an added map as the chosen one, with its size and attribution', async () => {
    await openSiteMaps();

    await addMap(RASTER_FILE);

    expect(await screen.findByText('Shown on the map')).toBeTruthy();
    expect(screen.getByText('1 kB · PMTiles · zoom 0–6')).toBeTruthy();
    expect(screen.getByText('Survey')).toBeTruthy();
  });

  test('shows why a file is refused', async () => {
    await openSiteMaps();

    await addMap(buildPmtilesFile());

    expect(await screen.findByText(/holds vector tiles/)).toBeTruthy();
  });

  test('marks a map whose file is missing', async () => {
    await platform.fileStorage.deleteFile((await storeChosenMap()).fileUri);

    await openSiteMaps();

    expect(await screen.findByText(/file cannot be read/)).toBeTruthy();
  });

  test('deletes the map, its file and the choice after a confirmation', async () => {
    await storeChosenMap();
    await openSiteMaps();

    await pressControl('Delete Pit 3');
    await pressControl('Delete');

    await screen.findByText('No site maps yet');
    expect(await platform.fileStorage.listFiles('maps')).toEqual([]);
    expect(await platform.repository.getSettings()).toMatchObject({ siteMapId: null });
  });

  test('keeps the map when the confirmation is cancelled', async () => {
    const { fileUri } = await storeChosenMap();
    await openSiteMaps();

    await pressControl('Delete Pit 3');
    await pressControl('Cancel');

    expect(await platform.fileStorage.listFiles('maps')).toEqual([fileUri]);
  });
});

describe('the map', () => {
  test('replaces the offline banner with a map added through it', async () => {
    platform.networkMonitor.isConnected = false;
    await openMap(testContext);

    await addMap(RASTER_FILE);

    await screen.findByText('Survey');
    expect(listSourceIds()).toEqual(['world', 'siteMap']);
    expect(screen.queryByText('Basemap unavailable offline')).toBeNull();
  });

  test('draws only the world after "None" is chosen', async () => {
    await storeChosenMap();
    await openMap(testContext);

    await pressControl('Layers');
    await pressControl('None', 'radio');

    expect(listSourceIds()).toEqual(['world']);
  });
});
