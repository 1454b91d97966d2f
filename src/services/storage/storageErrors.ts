import { JobCancelledError } from '@/services/jobs';
import type { FileStorage } from '@/types/fileStorage.types';
import { UserFacingError, getErrorMessage } from '@/utils/errors';
import { formatByteSize } from '@/utils/text';

// The file system has no disk-full error code, so a failure with less than this free counts as one.
const FULL_STORAGE_THRESHOLD_BYTES = 20_000_000;

/** Refuses work that would leave too little room for the database. */
export async function requireFreeSpace(fileStorage: FileStorage, neededBytes: number): Promise<void> {
  const missingBytes = neededBytes + FULL_STORAGE_THRESHOLD_BYTES - (await fileStorage.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Storage is full. Free up ${formatByteSize(missingBytes)} on this phone, then try again.`,
    );
  }
}

export class StorageFullError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('Storage is full. Free up space on this phone, then try again.', options);
  }
}

/** Runs `operation`, and converts a failure that a full disk explains into a StorageFullError. */
export async function detectFullStorage<Result>(
  fileStorage: FileStorage,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof UserFacingError || error instanceof JobCancelledError) throw error;
    const isSqliteFull = getErrorMessage(error).includes('database or disk is full');
    if (isSqliteFull || (await fileStorage.getFreeBytes()) < FULL_STORAGE_THRESHOLD_BYTES) {
      throw new StorageFullError({ cause: error });
    }
    throw error;
  }
}
