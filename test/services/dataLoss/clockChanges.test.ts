import { decideFixToStore } from '@/services/location/captureFix';
import { recoverAfterLaunch } from '@/services/recovery/recoverAfterLaunch';
import { createEditForm } from '@/services/samples/sampleForm';

import { buildFix, captureSample, saveEdit } from '../../support/formBuilders';
import { createTestContext } from '../../support/testContext';

const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

describe('after the clock is set back', () => {
  test('an earlier fix is not stored without a question', () => {
    const liveFix = buildFix({ receivedAtMs: Date.parse(FUTURE_TIME) });

    const decision = decideFixToStore({ initialFix: null, liveFix, nowMs: Date.now(), isResumed: false });

    expect(decision.kind).toBe('confirmStale');
  });

  test('a new sample counts as changed since the last backup', async () => {
    const { context, project } = await createTestContext({ project: { lastBackupAt: FUTURE_TIME } });

    await captureSample(context, project);

    expect(await context.repository.getProjectSummary(project.id)).toMatchObject({ changedSampleCount: 1 });
  });

  test('an edit is later than the version that it replaces', async () => {
    const { context, insertSample } = await createTestContext();
    const sample = await insertSample({ updatedAt: FUTURE_TIME });

    const edited = await saveEdit(context, await createEditForm(context, sample.id));

    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(FUTURE_TIME));
  });

  test('an interrupted export is marked failed', async () => {
    const { context, project } = await createTestContext();
    const job = { id: 'job', projectId: project.id, status: 'building', createdAt: FUTURE_TIME };
    await context.commitChanges({ save: { exportJobs: [job] } });

    await recoverAfterLaunch(context, Date.now(), 'compressed');

    expect(await context.repository.getRecord('exportJobs', job.id)).toMatchObject({ status: 'failed' });
  });
});
