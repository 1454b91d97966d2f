import type { LocationPermission } from '@/types/location.types';
import type { GeolocationClient } from '@/types/platform.types';

import { getHeadingParameter, getScenario, watchScenarios } from '../scenario';
import { openPositionSource } from './positionSource';

const READING_INTERVAL_MS = 1000;
// The accuracy that Android reports when only approximate location is granted.
const APPROXIMATE_ACCURACY_M = 2000;

async function getPermission(): Promise<LocationPermission> {
  const gps = getScenario('gps');
  return gps === 'denied' || gps === 'approximate' ? gps : 'granted';
}

function getLocationError(): Error | null {
  const gps = getScenario('gps');
  return gps === 'denied' || gps === 'disabled' ? new Error(`Location is unavailable: gps=${gps}`) : null;
}

export const geolocation: GeolocationClient = {
  getPermission,
  requestPermission: getPermission,
  isServiceEnabled: async () => getScenario('gps') !== 'disabled',

  async watchPosition(onReading, onError) {
    const startError = getLocationError();
    if (startError) throw startError;

    const positionSource = await openPositionSource(emitReading);
    let timerId = setTimeout(emitReading);

    function stopWatch(): void {
      clearTimeout(timerId);
      positionSource.close();
    }

    function emitReading(): void {
      clearTimeout(timerId);
      timerId = setTimeout(emitReading, READING_INTERVAL_MS);

      const error = getLocationError();
      if (error) {
        stopWatch();
        onError(error);
        return;
      }
      const gps = getScenario('gps');
      const position = positionSource.getPosition();
      if (gps === 'none' || !position) return;
      const accuracyM = gps === 'approximate' ? APPROXIMATE_ACCURACY_M : position.accuracyM;
      onReading({ ...position, accuracyM, timestampMs: Date.now() });
    }

    return stopWatch;
  },

  async watchHeading(onHeading) {
    const emitHeading = (): void => onHeading(getHeadingParameter());
    emitHeading();
    return watchScenarios(emitHeading);
  },
};
