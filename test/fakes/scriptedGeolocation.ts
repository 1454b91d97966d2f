/** A GeolocationClient that emits the readings that a test gives it. */
export function createScriptedGeolocation() {
  const watchers = new Set<{ onReading; onError }>();

  const headingListeners = new Set<(heading) => void>();

  const geolocation = {
    permission: 'granted',
    permissionAfterRequest: 'granted',
    isEnabled: true,
    getWatchCount: () => watchers.size,

    emitReading(overrides = {}) {
      const reading = {
        lat: -33.5,
        lon: 151.2,
        accuracyM: 4,
        altitudeM: 120,
        altitudeAccuracyM: 6,
        altitudeDatum: 'seaLevel',
        timestampMs: Date.now(),
        ...overrides,
      };
      watchers.forEach(({ onReading }) => onReading(reading));
    },
    emitHeading: (heading) => headingListeners.forEach((onHeading) => onHeading(heading)),
    emitError: (error) => [...watchers].forEach(({ onError }) => onError(error)),

    getPermission: async () => geolocation.permission,
    requestPermission: async () => (geolocation.permission = geolocation.permissionAfterRequest),
    isServiceEnabled: async () => geolocation.isEnabled,
    async watchHeading(onHeading) {
      headingListeners.add(onHeading);
      return () => void headingListeners.delete(onHeading);
    },
    async watchPosition(onReading, onError) {
      const watcher = { onReading, onError };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
  return geolocation;
}
