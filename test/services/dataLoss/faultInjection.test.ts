import { saveDraft } from '@/services/drafts/drafts';
import { runExport } from '@/services/export/exportService';
import { deleteProject } from '@/services/projects/projects';
import { recoverAfterLaunch } from '@/services/recovery/recoverAfterLaunch';
import { deleteSample } from '@/services/samples/deleteSample';
import { createCaptureForm, createEditForm } from '@/services/samples/sampleForm';
import { saveSample } from '@/services/samples/saveSample';
import { createServiceContext } from '@/services/serviceContext';
import { createSqlRepository } from '@/services/storage/sqlRepository';
import { listPhotoFilePaths } from '@/services/storage/storagePaths';

import { createSqlJsConnection } from '../../fakes/sqlJsConnection';
import { GPS_POSITION, withPhoto, withTexts } from '../../support/formBuilders';
import { createRepositoryOn, createSqlDatabase } from '../../support/sqlRepository';
import { createTestContext } from '../../support/testContext';
import { backUpProject, restoreArchive } from '../backup/backupFixtures';
import { buildRequest } from '../export/exportReaders';

const WRITE_STATEMENT = /^(INSERT|DELETE|REPLACE|COMMIT)/;

/** Counts every file and SQL write. The one at `faultIndex` fails; with `isFatal`, so does every later one, as after a kill. */
function createFaultInjector(faultIndex, isFatal) {
  let writeCount = 0;
  const injector = {
    isArmed: false,
    hasFired: () => writeCount > faultIndex,
    guard(write, isWrite = () => true) {
      return async (...parameters) => {
        if (injector.isArmed && isWrite(...parameters)) {
          const writeIndex = writeCount++;
          if (writeIndex === faultIndex || (isFatal && writeIndex > faultIndex))
            throw new Error('Injected fault');
        }
        return write(...parameters);
      };
    },
  };
  return injector;
}

/** A project with the samples KEPT and TARGET, one photo each, on the real SQL. */
async function createFaultyInstall(injector) {
  const database = await createSqlDatabase();
  const connection = createSqlJsConnection(database);
  for (const method of ['executeScript', 'executeQuery']) {
    connection[method] = injector.guard(connection[method], (sql) => WRITE_STATEMENT.test(sql));
  }
  const install = await createTestContext({
    platform: { repository: createSqlRepository(async () => connection) },
  });
  const { fileStorage } = install.platform;
  const { openWriter } = fileStorage;
  fileStorage.openWriter = async (path) => {
    const writer = await openWriter(path);
    return { ...writer, write: injector.guard(writer.write) };
  };
  for (const method of ['openWriter', 'moveFile', 'deleteFile', 'deleteDirectory']) {
    fileStorage[method] = injector.guard(fileStorage[method]);
  }

  await recoverAfterLaunch(install.context, 0, 'compressed');
  await install.insertPhoto(await install.insertSample({ sampleId: 'KEPT' }));
  const target = await install.insertSample({ sampleId: 'TARGET' });
  await install.insertPhoto(target);
  return { ...install, database, target };
}

async function restartApp({ platform, database }) {
  const context = createServiceContext({ ...platform, repository: createRepositoryOn(database) });
  await context.repository.open();
  await recoverAfterLaunch(context, Date.now() + 1, 'compressed');
  return context;
}

async function describeSamples({ repository }, projectId) {
  const entries = await repository.listSampleLog({ projectId, limit: 10 });
  return entries
    .map(({ sampleId, notes, photoCount }) => `${sampleId}:${notes}:${photoCount}`)
    .sort()
    .join(' ');
}

async function listReferencedPaths({ repository }) {
  const draftPaths = (await repository.listRecords('drafts')).flatMap(({ form }) => form.importedPhotoPaths);
  const exportPaths = (await repository.listRecords('exportJobs')).flatMap(({ fileUri }) => fileUri ?? []);
  return [
    ...[...(await repository.listPhotoPaths()), ...draftPaths].flatMap(listPhotoFilePaths),
    ...exportPaths,
  ].sort();
}

async function saveThroughDraft(context, form) {
  await saveDraft(context, form);
  await saveSample(context, { form, position: GPS_POSITION });
}

const BOTH_SAMPLES = 'KEPT::1 TARGET::1';

const OPERATIONS = [
  {
    name: 'save',
    after: 'KEPT::1 SS-001::1 TARGET::1',
    run: async ({ context, project }) =>
      saveThroughDraft(context, await withPhoto(context, await createCaptureForm(context, project.id))),
  },
  {
    name: 'edit',
    after: 'KEPT::1 TARGET:edited:1',
    async run({ context, target }) {
      const form = withTexts(await createEditForm(context, target.id), { notes: 'edited' });
      await saveThroughDraft(
        context,
        await withPhoto(context, { ...form, photos: [], removedPhotoIds: [form.photos[0].id] }),
      );
    },
  },
  {
    name: 'delete a sample',
    after: 'KEPT::1',
    run: ({ context, target }) => deleteSample(context, target.id),
  },
  { name: 'delete a project', after: '', run: ({ context, project }) => deleteProject(context, project.id) },
  ...['kmz', 'pdf'].map((format) => ({
    name: `export ${format}`,
    after: BOTH_SAMPLES,
    run: ({ context, project }) => runExport(context, buildRequest(project, { format }), () => {}),
  })),
  {
    name: 'restore',
    before: 'KEPT::1',
    after: BOTH_SAMPLES,
    async prepare(install) {
      [install.archive] = await backUpProject(install);
      await deleteSample(install.context, install.target.id);
    },
    run: ({ context, archive }) => restoreArchive(context, archive),
  },
];

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['one write fails', false],
  ['the app is killed at a write', true],
])('when %s', (_name, isFatal) => {
  test.each(OPERATIONS)('$name is all or nothing, with no missing or orphaned file', async (operation) => {
    const { before = BOTH_SAMPLES, after, prepare, run } = operation;
    let faultIndex = 0;
    for (let hasFired = true; hasFired; faultIndex++) {
      const injector = createFaultInjector(faultIndex, isFatal);
      const install = await createFaultyInstall(injector);
      await prepare?.(install);

      injector.isArmed = true;
      const [outcome] = await Promise.allSettled([run(install)]);
      injector.isArmed = false;
      hasFired = injector.hasFired();
      const context = await restartApp(install);

      expect(outcome.status === 'fulfilled' ? [after] : [before, after]).toContain(
        await describeSamples(context, install.project.id),
      );
      expect([...context.fileStorage.files.keys()].sort()).toEqual(await listReferencedPaths(context));
    }
    expect(faultIndex).toBeGreaterThan(3);
  });
});
