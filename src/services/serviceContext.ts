import { createStore, type StoreApi } from 'zustand/vanilla';

import { detectFullStorage } from '@/services/storage/storageErrors';
import type { PlatformServices } from '@/types/platform.types';
import type { SurveyChanges } from '@/types/repository.types';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

/** The first parameter of every service function. */
export interface ServiceContext extends PlatformServices {
  /** Applies `changes` in one transaction and advances `revisionStore`. */
  commitChanges(changes: SurveyChanges): Promise<void>;
  /** Serialises read-modify-write sequences. Not reentrant. */
  runExclusive: TaskQueue;
  /** Screens reload their data when `revision` changes. */
  revisionStore: StoreApi<{ revision: number }>;
}

export function createServiceContext(platform: PlatformServices): ServiceContext {
  const revisionStore = createStore(() => ({ revision: 0 }));
  return {
    ...platform,
    revisionStore,
    runExclusive: createTaskQueue(),
    async commitChanges(changes) {
      await detectFullStorage(platform.fileStorage, () => platform.repository.applyChanges(changes));
      revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
    },
  };
}
