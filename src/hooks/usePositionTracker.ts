import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { createPositionTracker, type PositionTracker } from '@/services/location/positionTracker';
import { logError } from '@/utils/errors';

interface TrackerOptions {
  isEnabled: boolean;
  shouldRequestPermission: boolean;
}

/** A tracker that belongs to the caller. GPS runs only while it is enabled and the app is in the foreground. */
export function usePositionTracker({ isEnabled, shouldRequestPermission }: TrackerOptions): PositionTracker {
  const { geolocation } = useServices();
  const [tracker] = useState(() => createPositionTracker(geolocation));

  useEffect(() => {
    if (!isEnabled) return undefined;
    tracker.start();
    if (shouldRequestPermission) {
      tracker.requestPermission().catch((error: unknown) => logError('requestPermission', error));
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') tracker.stop();
      if (appState === 'active') tracker.start();
    });
    return () => {
      subscription.remove();
      tracker.stop();
    };
  }, [isEnabled, shouldRequestPermission, tracker]);

  return tracker;
}
