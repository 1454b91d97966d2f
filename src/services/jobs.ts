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

/** Returns the function that lets the screen sleep again. A failure is logged: the work goes on without it. */
export function keepScreenAwake({ device }: ServiceContext): () => void {
  const tag = device.generateUuid();
  const setKeepAwake = (isActive: boolean): Promise<void> =>
    device
      .setKeepAwake(tag, isActive)
      .catch((error: unknown) => logError(`setKeepAwake(${isActive})`, error));
  const activation = setKeepAwake(true);
  return () => void activation.then(() => setKeepAwake(false));
}

/** A locked screen suspends the app mid-job. */
export async function runKeepingAwake<Result>(
  context: ServiceContext,
  job: () => Promise<Result>,
): Promise<Result> {
  const allowSleep = keepScreenAwake(context);
  try {
    return await job();
  } finally {
    allowSleep();
  }
}
