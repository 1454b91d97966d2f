const TIME_SLICE_MS = 30;

/**
 * Returns a function for long loops to await. It waits for a timer once per TIME_SLICE_MS of work: on React
 * Native, promises and setImmediate are microtasks, so only a timer lets the screen render.
 */
export function createEventLoopYielder(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
