import { applyRestore } from '@/services/backup/applyRestore';
import { createBackup } from '@/services/backup/createBackup';
import { stageBackup } from '@/services/backup/stageBackup';
import { createServiceContext } from '@/services/serviceContext';

import { createFakePlatform } from '../../fakes/fakePlatform';

const MERGE = { mode: 'merge', backupSampleIds: [] };

export function buildJobControl(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

export function createEmptyInstall() {
  return createServiceContext(createFakePlatform());
}

/** The bytes of each part. */
export async function backUpProject({ context, project }, maxPartBytes = undefined) {
  const { files } = await createBackup(context, project.id, buildJobControl(), maxPartBytes);
  return Promise.all(files.map(({ path }) => context.fileStorage.readFile(path)));
}

export async function stageArchive(context, archiveBytes) {
  context.fileStorage.putFile('tmp/picked.zip', archiveBytes);
  return stageBackup(context, 'tmp/picked.zip', buildJobControl()).finally(() =>
    context.fileStorage.deleteFile('tmp/picked.zip'),
  );
}

export async function restoreArchive(context, archiveBytes, choice = MERGE) {
  const staged = await stageArchive(context, archiveBytes);
  return applyRestore(context, staged, choice).finally(() =>
    context.fileStorage.deleteDirectory(staged.directory),
  );
}

/** Everything that a backup must preserve of a project. */
export async function snapshotProject({ repository, fileStorage }, projectId) {
  const { lastBackupAt, ...project } = await repository.getRecord('projects', projectId);
  const photos = (await repository.listProjectPhotos(projectId)).sort((a, b) => a.id.localeCompare(b.id));
  const photoBytes = await Promise.all(photos.map(({ fileUri }) => fileStorage.readFile(fileUri)));
  return { project, samples: await repository.listSamples(projectId), photos, photoBytes };
}
