import { screen, waitFor } from '@testing-library/react-native';

import { exportFile } from '../services/export/exportReaders';
import { openProject, pressControl } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

let testContext;
let platform;
let photo;
beforeEach(async () => {
  testContext = await createTestContext();
  platform = testContext.platform;
  photo = await testContext.insertPhoto(await testContext.insertSample(), { sizeBytes: 3e6 });
});
afterEach(() => jest.restoreAllMocks());

async function openExport() {
  await openProject(testContext);
  await pressControl('Export');
}

const listJobs = () => platform.repository.listExportJobs(testContext.project.id);

test('shows the counts and the estimated size without loading the samples', async () => {
  await openProject(testContext);
  const listSamples = jest.spyOn(platform.repository, 'listSamples');

  await pressControl('Export');

  expect(screen.getByText('1 sample · 1 photo')).toBeOnTheScreen();
  expect(screen.getByText('About 3.0 MB')).toBeOnTheScreen();
  expect(listSamples).not.toHaveBeenCalled();
});

test('refuses a KMZ over 2 GB until small photos are chosen', async () => {
  await testContext.context.commitChanges({ save: { photos: [{ ...photo, sizeBytes: 2.1e9 }] } });
  await openExport();
  expect(screen.getByRole('button', { name: 'Export KMZ' })).toBeDisabled();

  await pressControl('Small photos', 'switch');

  expect(screen.getByRole('button', { name: 'Export KMZ' })).toBeEnabled();
});

test('shares a CSV chosen under More formats', async () => {
  await openExport();

  await pressControl('More formats');
  await pressControl('CSV', 'radio');
  await pressControl('Export CSV');

  await waitFor(() =>
    expect(platform.fileSharer.shareFile).toHaveBeenCalledWith(expect.stringMatching(/csv$/), 'text/csv'),
  );
});

test('offers no second share while the share sheet is open', async () => {
  await exportFile(testContext, { format: 'csv' });
  platform.fileSharer.shareFile.mockReturnValue(new Promise(() => {}));
  await openExport();

  await pressControl('Export KMZ');

  await screen.findByText('Sharing…');
  expect(screen.queryByRole('button', { name: 'Share again' })).toBeNull();
  expect(screen.getByRole('button', { name: /\.csv/ })).toBeDisabled();
});

test('keeps the file when the share sheet does not open', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  platform.fileSharer.shareFile.mockRejectedValueOnce(new Error('No activity'));
  await openExport();

  await pressControl('Export KMZ');

  expect(await screen.findByText(/The share sheet did not open/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share again' })).toBeEnabled();
});

test('returns to the options after Cancel, with no job left', async () => {
  let resumeExport;
  platform.device.setKeepAwake.mockReturnValueOnce(new Promise((resolve) => (resumeExport = resolve)));
  await openExport();
  await pressControl('Export KMZ');

  await pressControl('Cancel');
  resumeExport();

  expect(await screen.findByRole('button', { name: 'Export KMZ' })).toBeEnabled();
  expect(await listJobs()).toEqual([]);
});

test('names the sample whose photo is missing', async () => {
  await platform.fileStorage.deleteFile(photo.fileUri);
  await openExport();

  await pressControl('Export KMZ');

  expect(await screen.findByText(/Photos are missing from SS-001/)).toBeOnTheScreen();
});

test('saves a recent export to the device', async () => {
  const file = await exportFile(testContext, { format: 'csv' });
  await openExport();

  await pressControl(new RegExp(file.name));
  await pressControl('Save to device');

  expect(platform.fileSharer.saveToDevice).toHaveBeenCalledWith(file.path, 'text/csv');
});

test("repeats a failed job's own request from Recent exports", async () => {
  platform.fileStorage.capacityBytes = 0;
  await openExport();
  await pressControl('Export KMZ');
  await screen.findByText(/Storage is full/);
  await pressControl('Excel', 'radio');
  platform.fileStorage.capacityBytes = 1e9;

  await pressControl('Retry');

  await screen.findByRole('button', { name: 'Share again' });
  expect(await listJobs()).toMatchObject([{ format: 'kmz', status: 'done' }]);
});
