import { logError } from '@/utils/errors';

import type { ServiceContext } from './serviceContext';

/** How long-running work reports progress and learns of Cancel. */
export interface JobControl {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new JobCancelledError();
}

/** A locked screen suspends the app mid-job. The job still runs if the screen cannot be kept on. */
export async function runKeepingAwake<Result>(
  { device }: ServiceContext,
  job: () => Promise<Result>,
): Promise<Result> {
  const tag = device.generateUuid();
  const setKeepAwake = (isActive: boolean): Promise<void> =>
    device
      .setKeepAwake(tag, isActive)
      .catch((error: unknown) => logError(`setKeepAwake(${isActive})`, error));
  await setKeepAwake(true);
  try {
    return await job();
  } finally {
    await setKeepAwake(false);
  }
}
