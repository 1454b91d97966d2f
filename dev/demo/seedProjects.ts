import type { SurveyRepository } from '@/types/repository.types';

import type { BlobStore } from '../adapters/blobStore';
import type { ScenarioValue } from '../scenario';
import { buildProject, buildSamples } from './buildProject';
import { PROJECT_TEMPLATES } from './projectTemplates';
import { seedPhotoFiles } from './seedPhotos';

/** Adds the projects of `seedName` that the repository does not have yet. */
export async function seedProjects(
  seedName: ScenarioValue<'seed'>,
  repository: SurveyRepository,
  blobStore: BlobStore,
): Promise<void> {
  const now = new Date();
  for (const template of PROJECT_TEMPLATES[seedName]) {
    if (await repository.getRecord('projects', template.id)) continue;
    const demoSamples = buildSamples(template, now);
    const photos = await seedPhotoFiles(demoSamples, blobStore);
    const samples = demoSamples.map(({ sample }) => sample);
    await repository.applyChanges({ save: { projects: [buildProject(template, now)], samples, photos } });
  }
}
