import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PositionFix, PositionReading } from '@/types/location.types';
import type { GeolocationClient, Unsubscribe } from '@/types/platform.types';
import { logError } from '@/utils/errors';
import { createTaskQueue } from '@/utils/taskQueue';

import { convertReadingToFix, isReadingCurrent, type ReadingArrival } from './fixRules';

// Android reports nothing when location services are switched off, so their state is polled.
const POLL_INTERVAL_MS = 2_000;

export type LocationAccess = 'checking' | 'undetermined' | 'denied' | 'disabled' | 'approximate' | 'granted';

interface PositionState {
  access: LocationAccess;
  /** The last current fix since the tracker was created. It may have become stale since. */
  fix: PositionFix | null;
}

export interface PositionTracker {
  store: StoreApi<PositionState>;
  start(): void;
  stop(): void;
  /** Shows the system prompt if the user has never been asked. */
  requestPermission(): Promise<void>;
}

export function createPositionTracker(geolocation: GeolocationClient): PositionTracker {
  const store = createStore<PositionState>(() => ({ access: 'checking', fix: null }));
  const enqueue = createTaskQueue();
  let pollTimer: ReturnType<typeof setInterval> | null = null;
  let unsubscribe: Unsubscribe | null = null;
  let previousArrival: ReadingArrival | null = null;

  function handleReading(reading: PositionReading): void {
    const arrival = { timestampMs: reading.timestampMs, receivedAtMs: Date.now() };
    const isCurrent = isReadingCurrent(arrival, previousArrival);
    previousArrival = arrival;
    if (!isCurrent) return;
    enqueue(async () =>
      store.setState({ fix: await convertReadingToFix(reading, arrival.receivedAtMs) }),
    ).catch((error: unknown) => logError('convertReadingToFix', error));
  }

  function stopWatch(): void {
    unsubscribe?.();
    unsubscribe = null;
    // A fix cached before the watch stopped must not pass as keeping pace with the readings before it.
    previousArrival = null;
  }

  /** The next poll starts a new watch. */
  function handleWatchError(error: Error): void {
    logError('watchPosition', error);
    stopWatch();
  }

  async function readAccess(): Promise<LocationAccess> {
    // iOS reports the permission as denied while location services are off, so they are checked first.
    return (await geolocation.isServiceEnabled()) ? geolocation.getPermission() : 'disabled';
  }

  async function synchronizeWatch(): Promise<void> {
    if (pollTimer === null) return stopWatch();
    const access = await readAccess();
    if (access !== store.getState().access) store.setState({ access });
    if (access !== 'granted' && access !== 'approximate') return stopWatch();
    unsubscribe ??= await geolocation.watchPosition(handleReading, handleWatchError);
  }

  function scheduleSynchronization(): void {
    enqueue(synchronizeWatch).catch((error: unknown) => logError('synchronizeWatch', error));
  }

  return {
    store,
    start() {
      pollTimer ??= setInterval(scheduleSynchronization, POLL_INTERVAL_MS);
      scheduleSynchronization();
    },
    stop() {
      if (pollTimer !== null) clearInterval(pollTimer);
      pollTimer = null;
      scheduleSynchronization();
    },
    async requestPermission() {
      if ((await geolocation.getPermission()) !== 'undetermined') return;
      await geolocation.requestPermission();
      scheduleSynchronization();
    },
  };
}
