import type { PositionReading } from '@/types/location.types';

import { getPositionParameter } from '../scenario';

const SIMULATED_ALTITUDE_M = 372;
const SIMULATED_ALTITUDE_ACCURACY_M = 6;

type Position = Omit<PositionReading, 'timestampMs'>;

interface PositionSource {
  /** Null while there is no signal. */
  getPosition(): Position | null;
  close(): void;
}

const simulatedSource: PositionSource = {
  getPosition: () => ({
    lat: getPositionParameter('lat'),
    lon: getPositionParameter('lon'),
    accuracyM: getPositionParameter('accuracy'),
    altitudeM: SIMULATED_ALTITUDE_M,
    altitudeAccuracyM: SIMULATED_ALTITUDE_ACCURACY_M,
    altitudeDatum: 'seaLevel',
  }),
  close: () => {},
};

function openBrowserSource(onChange: () => void): PositionSource {
  let position: Position | null = null;
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      position = {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        altitudeM: coords.altitude,
        altitudeAccuracyM: coords.altitudeAccuracy,
        altitudeDatum: 'ellipsoid',
      };
      onChange();
    },
    // The browser keeps the watch after an error, so the app sees it as a loss of signal.
    () => {
      position = null;
    },
    { enableHighAccuracy: true },
  );
  return { getPosition: () => position, close: () => navigator.geolocation.clearWatch(watchId) };
}

/** The browser's position if its permission is already granted, otherwise the simulated one. Never prompts. */
export async function openPositionSource(onChange: () => void): Promise<PositionSource> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? openBrowserSource(onChange) : simulatedSource;
}
