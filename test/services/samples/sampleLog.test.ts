import { loadSampleLog } from '@/services/samples/sampleLog';

import { createTestContext } from '../../support/testContext';

async function loadLog(limit) {
  const { context, project, insertSample } = await createTestContext();
  const times = [new Date(2026, 2, 1, 0, 1), new Date(2026, 2, 1, 23, 59), new Date(2026, 2, 2, 0, 1)];
  for (const [index, time] of times.entries()) {
    await insertSample({ sampleId: `S${index + 1}`, capturedAt: time.toISOString() });
  }
  const { items, hasMore } = await loadSampleLog(context, { projectId: project.id }, limit);
  return { rows: items.map((item) => item.entry?.sampleId ?? `day of ${item.sampleCount}`), hasMore };
}

test('groups samples by local day, newest first', async () => {
  expect(await loadLog(3)).toEqual({ rows: ['day of 1', 'S3', 'day of 2', 'S2', 'S1'], hasMore: false });
});

test('counts the whole of a day that the limit cuts off', async () => {
  expect(await loadLog(2)).toEqual({ rows: ['day of 1', 'S3', 'day of 2', 'S2'], hasMore: true });
});
