import { screen, waitFor } from '@testing-library/react-native';

import { listDrafts } from '@/services/drafts/drafts';

import { moveNorth } from '../support/formBuilders';
import {
  emitReading,
  killAndRelaunch,
  openCapture,
  openEdit,
  openProject,
  pressControl,
  renderApp,
  typeInto,
} from '../support/renderApp';
import { createTestContext } from '../support/testContext';

let testContext, platform;

const listSamples = () => platform.repository.listSamples(testContext.project.id);

async function startSample() {
  await openCapture(testContext);
  await emitReading(platform);
  await typeInto('Description', 'Half filled');
}

beforeEach(async () => {
  testContext = await createTestContext();
  platform = testContext.platform;
});
afterEach(() => jest.restoreAllMocks());

test('an untouched form makes no draft', async () => {
  await openCapture(testContext);

  await emitReading(platform);

  expect(await listDrafts(testContext.context)).toEqual([]);
});

test('after a kill with the camera open, the text, position and photos come back', async () => {
  await startSample();
  await pressControl('Camera');
  platform.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressControl('Camera');
  platform.photoPicker.getPendingPhotos.mockResolvedValueOnce([{ uri: 'file:///cache/2.jpg', exif: null }]);

  await killAndRelaunch(platform);
  await pressControl('Resume');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Half filled');
  expect(screen.getByText('−33.500000')).toBeOnTheScreen();
  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

test('a draft resumed 5 km away keeps its time and first position', async () => {
  await startSample();
  const [{ form }] = await listDrafts(testContext.context);

  await killAndRelaunch(platform);
  await pressControl('Resume');
  await emitReading(platform, { lat: moveNorth(-33.5, 5000) });
  await pressControl('Save');
  await pressControl('Where I started');

  expect(await listSamples()).toMatchObject([{ lat: -33.5, capturedAt: form.firstInput.time }]);
});

test('after a kill right after Save, the sample is there once with no draft', async () => {
  await startSample();
  await pressControl('Save');

  await killAndRelaunch(platform);

  expect(await listSamples()).toHaveLength(1);
  expect(await listDrafts(testContext.context)).toEqual([]);
});

test('Add Sample asks about the draft before opening a form', async () => {
  await startSample();
  await pressControl('Close');
  await pressControl('Keep as draft');

  await pressControl('Add Sample');

  expect(screen.getByRole('heading', { name: 'Unfinished sample SS-001' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Description')).toBeNull();
});

test('an edit survives a kill', async () => {
  await openEdit(testContext, await testContext.insertSample());
  await typeInto('Notes', 'Corrected');

  await killAndRelaunch(platform);
  await pressControl('Resume');
  await pressControl('Save');

  expect(await listSamples()).toMatchObject([{ notes: 'Corrected' }]);
});

test('after a kill during an export, the job shows as failed with Retry and leaves no file', async () => {
  await testContext.insertSample();
  platform.fileStorage.moveFile = () => new Promise(() => {});
  await openProject(testContext);
  await pressControl('Export');
  await pressControl('Export KMZ');
  await waitFor(() => expect(platform.fileStorage.files.size).toBe(1));

  await killAndRelaunch(platform);
  await pressControl(/^North Ridge/);
  await pressControl('Export');

  expect(screen.getByText(/The app closed before the file was finished/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  expect(platform.fileStorage.files.size).toBe(0);
});

test('nothing is deleted when the database does not open', async () => {
  platform.fileStorage.putFile('tmp/old', new Uint8Array(1));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(platform.repository, 'open').mockRejectedValue(new Error('file is not a database'));

  await renderApp(platform);

  expect(platform.fileStorage.files.size).toBe(1);
});

test('Capture warns when less than 200 MB is free', async () => {
  platform.fileStorage.capacityBytes = 150_000_000;

  await openCapture(testContext);

  expect(await screen.findByText(/Only 150 MB of storage is left/)).toBeOnTheScreen();
});

test('a backup keeps the screen awake, and counts once it has left the app', async () => {
  await testContext.insertSample();
  await openProject(testContext);

  await pressControl(/Never backed up/);
  await pressControl('Save to device');
  await pressControl('Done');

  expect(platform.device.setKeepAwake.mock.calls.map(([, isActive]) => isActive)).toEqual([true, false]);
  expect(screen.getByText(/no samples changed since/)).toBeOnTheScreen();
});
