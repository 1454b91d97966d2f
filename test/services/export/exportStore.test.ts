import { createExportStore } from '@/stores/exportStore';

import { createTestContext } from '../../support/testContext';

let fixture;
let store;
beforeEach(async () => {
  fixture = await createTestContext();
  await fixture.insertSample();
  store = createExportStore(fixture.context, fixture.project.id, { from: '2026-03-01', to: '2026-03-01' });
});
afterEach(() => jest.restoreAllMocks());

const listJobs = () => fixture.context.repository.listExportJobs(fixture.project.id);

test('opens the share sheet with the finished file', async () => {
  await store.getState().startExport();

  const [[sharedPath]] = fixture.platform.fileSharer.shareFile.mock.calls;
  expect(store.getState().run).toMatchObject({ status: 'done', file: { path: sharedPath } });
});

test('makes one file when started twice quickly', async () => {
  await Promise.all([store.getState().startExport(), store.getState().startExport()]);

  expect(await listJobs()).toHaveLength(1);
});

test('exports the chosen dates', async () => {
  store.getState().updateOptions({ rangeMode: 'custom' });

  await store.getState().startExport();

  expect(await listJobs()).toMatchObject([{ from: '2026-03-01', to: '2026-03-01' }]);
});

test('refuses "Today" when every sample is older', async () => {
  store.getState().updateOptions({ rangeMode: 'today' });

  await store.getState().startExport();

  expect(store.getState().run).toEqual({ status: 'failed', error: 'No samples to export' });
});

test('finishes on a retry after storage is freed', async () => {
  fixture.platform.fileStorage.capacityBytes = 0;
  await store.getState().startExport();
  fixture.platform.fileStorage.capacityBytes = 1e9;

  await store.getState().startExport();

  expect((await listJobs()).map((job) => job.status).sort()).toEqual(['done', 'failed']);
  expect(store.getState().run.status).toBe('done');
});

test('keeps the file when the share sheet does not open', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  fixture.platform.fileSharer.shareFile.mockRejectedValueOnce(new Error('No activity'));

  await store.getState().startExport();

  expect(store.getState()).toMatchObject({
    run: { status: 'done' },
    shareError: 'The share sheet did not open. Tap Share again.',
  });
});

test('clears the result when an option changes', async () => {
  await store.getState().startExport();

  store.getState().updateOptions({ format: 'pdf' });

  expect(store.getState().run).toEqual({ status: 'idle' });
});
