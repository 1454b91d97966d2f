const TIME_SLICE_MS = 30;

/** Work that schedules its own steps, and so has to be paused for a timer to fire. */
interface PausableWork {
  pause(): void;
  resume(): void;
}

export type EventLoopYielder = (concurrentWork?: PausableWork) => Promise<void>;

/**
 * Returns a function for long loops to await. It waits for a timer once per TIME_SLICE_MS of work: on React
 * Native, promises and setImmediate are microtasks, so only a timer lets the screen render.
 */
export function createEventLoopYielder(): EventLoopYielder {
  let sliceStartMs = Date.now();
  return async (concurrentWork) => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    concurrentWork?.pause();
    await yieldToEventLoop();
    concurrentWork?.resume();
    sliceStartMs = Date.now();
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
