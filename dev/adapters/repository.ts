import { openSqliteConnection } from '@/platform/sqliteConnection';
import { createSqlRepository } from '@/services/storage/sqlRepository';
import type { SurveyRepository } from '@/types/repository.types';

import { seedProjects } from '../demo/seedProjects';
import { getScenario } from '../scenario';
import type { BlobStore } from './blobStore';

/** The phone's repository on expo-sqlite's wasm build, with the `database` and `seed` scenarios. */
export function createRepository(blobStore: BlobStore): SurveyRepository {
  const repository = createSqlRepository(openSqliteConnection);
  return {
    ...repository,

    async open() {
      if (getScenario('database') === 'unavailable') throw new Error('unable to open database file');
      await repository.open();
      const seedName = getScenario('seed');
      if (seedName) await seedProjects(seedName, repository, blobStore);
    },

    async applyChanges(changes) {
      if (getScenario('database') === 'full') throw new Error('database or disk is full');
      await repository.applyChanges(changes);
    },
  };
}
