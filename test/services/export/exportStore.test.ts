import { createExportStore } from '@/stores/exportStore';

import { createTestContext } from '../../support/testContext';

let fixture;
let store;
beforeEach(async () => {
  fixture = await createTestContext();
  await fixture.insertSample();
  store = createExportStore(fixture.context, fixture.project.id, { from: '2026-03-01', to: '2026-03-01' });
});

const listJobs = () => fixture.context.repository.listExportJobs(fixture.project.id);

test('returns to idle after Cancel', async () => {
  const run = store.getState().startExport();

  store.getState().cancelExport();

  expect(await run).toEqual({ status: 'idle' });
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

  expect(store.getState().run).toMatchObject({ status: 'failed', error: 'No samples to export' });
});

test('replaces the failed job on a retry after storage is freed', async () => {
  fixture.platform.fileStorage.capacityBytes = 0;
  await store.getState().startExport();
  fixture.platform.fileStorage.capacityBytes = 1e9;

  await store.getState().startExport();

  expect((await listJobs()).map((job) => job.status)).toEqual(['done']);
  expect(store.getState().run.status).toBe('done');
});

test('clears the result when an option changes', async () => {
  await store.getState().startExport();

  store.getState().updateOptions({ format: 'pdf' });

  expect(store.getState().run).toEqual({ status: 'idle' });
});
