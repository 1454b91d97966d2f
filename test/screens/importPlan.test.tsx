import { screen } from '@testing-library/react-native';

import { buildKml, buildPickedDocument, buildPlacemark } from '../services/planImport/planFixtures';
import { openProject, pressControl, typeInto } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const CSV = 'id,lat,lon,lab\nA,36.5,-109.25,L1\nB,36.6,-109.35,L2';

let testContext;
let platform;
beforeEach(async () => {
  testContext = await createTestContext();
  platform = testContext.platform;
  await openProject(testContext);
  await pressControl('Project menu');
  await pressControl(/Sampling plan/);
});
afterEach(() => jest.restoreAllMocks());

async function pickFile(content) {
  platform.documentPicker.pickDocument.mockResolvedValueOnce(buildPickedDocument(platform, content));
  await pressControl('Import points');
}

async function listStoredIds() {
  const points = await platform.repository.listPlannedPoints(testContext.project.id);
  return points.map(({ pointId }) => pointId).sort();
}

test('stores nothing when the preview is closed', async () => {
  await pickFile(CSV);
  await screen.findByRole('button', { name: 'Import 2 points' });

  await pressControl('Close');

  expect(await listStoredIds()).toEqual([]);
});

test('stores all points in one transaction', async () => {
  const applyChanges = jest.spyOn(platform.repository, 'applyChanges');
  await pickFile(CSV);

  await pressControl('Import 2 points');

  expect(await listStoredIds()).toEqual(['A', 'B']);
  expect(applyChanges).toHaveBeenCalledTimes(1);
});

test('takes the ID from the column that the user chooses', async () => {
  await pickFile(CSV);
  await pressControl('Point ID: id');
  await pressControl(/lab/);

  await pressControl('Import 2 points');

  expect(await listStoredIds()).toEqual(['L1', 'L2']);
});

test('says that a second import of the file adds nothing', async () => {
  await pickFile(CSV);
  await pressControl('Import 2 points');

  await pickFile(CSV);

  expect(await screen.findByText(/^Nothing to add/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('needs the hemisphere as well as the zone', async () => {
  await pickFile('id,easting,northing\nA,500000,4000000');
  await typeInto('Zone', '12');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressControl('North', 'radio');

  expect(await screen.findByRole('button', { name: 'Import 1 point' })).toBeEnabled();
});

test('lists an unreadable row with its cause', async () => {
  await pickFile(`${CSV}\nC,,-109`);

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Latitude is missing')).toBeOnTheScreen();
});

test('gives unnamed points the typed prefix', async () => {
  await pickFile(buildKml(buildPlacemark('')));
  await typeInto('ID prefix for 1 point with no name', 'W');

  await pressControl('Import 1 point');

  expect(await listStoredIds()).toEqual(['W1']);
});

test('shows the cause of a refusal', async () => {
  await pickFile('{"type":');

  expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
});

test('keeps the preview after a failed save', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(platform.repository, 'applyChanges').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pickFile(CSV);

  await pressControl('Import 2 points');

  expect(await screen.findByText('Nothing was imported. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 points' })).toBeEnabled();
});
