import { createPositionTracker } from '@/services/location/positionTracker';

import { createScriptedGeolocation } from '../../fakes/scriptedGeolocation';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTracker(geolocationOverrides = {}) {
  const geolocation = Object.assign(createScriptedGeolocation(), geolocationOverrides);
  const tracker = createPositionTracker(geolocation);
  tracker.start();
  await jest.advanceTimersByTimeAsync(0);

  /** Emits a reading, lets one second pass and returns the tracker's fix. */
  async function emitReading(overrides = {}) {
    geolocation.emitReading(overrides);
    await jest.advanceTimersByTimeAsync(1000);
    return tracker.store.getState().fix;
  }
  return { geolocation, tracker, emitReading };
}

test('ignores a cached fix that is 20 minutes old', async () => {
  const { emitReading } = await startTracker();

  expect(await emitReading({ accuracyM: 3, timestampMs: Date.now() - 20 * MINUTE_MS })).toBeNull();
  expect(await emitReading({ accuracyM: 8 })).toMatchObject({ accuracyM: 8 });
});

test('ignores an old fix that is repeated', async () => {
  const { emitReading } = await startTracker();
  const timestampMs = Date.now() - 20 * MINUTE_MS;
  await emitReading({ timestampMs });

  expect(await emitReading({ timestampMs })).toBeNull();
});

test('ignores a second cached fix that does not keep pace with the first', async () => {
  const { emitReading } = await startTracker();
  await emitReading({ timestampMs: Date.now() - 20 * MINUTE_MS });

  expect(await emitReading({ timestampMs: Date.now() - 19 * MINUTE_MS })).toBeNull();
});

test('accepts the second fix when the clock is 10 minutes fast', async () => {
  const { emitReading } = await startTracker();

  expect(await emitReading({ timestampMs: Date.now() - 10 * MINUTE_MS })).toBeNull();
  expect(await emitReading({ timestampMs: Date.now() - 10 * MINUTE_MS })).not.toBeNull();
});

test.each([
  [-33.5, 151.2, 76.2],
  [6.9, 80, 196.8],
])('converts an ellipsoidal height of 100 m at %d, %d to %d m', async (lat, lon, altitude) => {
  const { emitReading } = await startTracker();

  expect(await emitReading({ lat, lon, altitudeM: 100, altitudeDatum: 'ellipsoid' })).toMatchObject({
    altitude,
  });
});

test.each([0, -1, null])('has no altitude when the vertical accuracy is %s', async (altitudeAccuracyM) => {
  const { emitReading } = await startTracker();

  expect(await emitReading({ altitudeM: 0, altitudeAccuracyM })).toMatchObject({ altitude: null });
});

test('treats a horizontal accuracy of 0 as unknown', async () => {
  const { emitReading } = await startTracker();

  expect(await emitReading({ accuracyM: 0 })).toMatchObject({ accuracyM: null });
});

test('starts watching once location services are switched on', async () => {
  const { geolocation, tracker } = await startTracker({ isEnabled: false });
  expect(tracker.store.getState().access).toBe('disabled');

  geolocation.isEnabled = true;
  await jest.advanceTimersByTimeAsync(2000);

  expect(geolocation.getWatchCount()).toBe(1);
});

test('starts watching once the user grants permission', async () => {
  const { geolocation, tracker } = await startTracker({ permission: 'undetermined' });

  await tracker.requestPermission();
  await jest.advanceTimersByTimeAsync(0);

  expect(geolocation.getWatchCount()).toBe(1);
});

test('restarts the watch after an error', async () => {
  const { geolocation, emitReading } = await startTracker();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  geolocation.emitError(new Error('kCLErrorLocationUnknown'));
  await jest.advanceTimersByTimeAsync(2000);

  expect(await emitReading()).not.toBeNull();
});

test('ends the watch when stopped', async () => {
  const { geolocation, tracker } = await startTracker();

  tracker.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(geolocation.getWatchCount()).toBe(0);
});
