import { createServiceContext } from '@/services/serviceContext';
import { getThumbnailPath } from '@/services/storage/storagePaths';

import { TINY_JPEG } from '../fakes/fakeImageProcessor';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildPhoto, buildProject, buildSample } from './builders';

/** A service context on fakes, holding one empty project. */
export async function createTestContext({
  project: projectOverrides = {},
  platform: platformOverrides = {},
} = {}) {
  const platform = createFakePlatform(platformOverrides);
  const context = createServiceContext(platform);
  const project = buildProject(projectOverrides);
  await context.repository.open();
  await context.commitChanges({ save: { projects: [project] } });

  async function insertSample(overrides = {}) {
    const sample = buildSample(project.id, overrides);
    await context.commitChanges({ save: { samples: [sample] } });
    return sample;
  }

  /** Inserts the row and writes the photo and thumbnail files. */
  async function insertPhoto(sample, overrides = {}, bytes = TINY_JPEG) {
    const photo = buildPhoto(sample, { sizeBytes: bytes.length, ...overrides });
    platform.fileStorage.putFile(photo.fileUri, bytes);
    platform.fileStorage.putFile(getThumbnailPath(photo.fileUri), TINY_JPEG);
    await context.commitChanges({ save: { photos: [photo] } });
    return photo;
  }

  return { platform, context, project, insertSample, insertPhoto };
}
