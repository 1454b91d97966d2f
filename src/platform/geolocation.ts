import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationPermission, PositionReading } from '@/types/location.types';
import type { GeolocationClient } from '@/types/platform.types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android's default distance filter would give a sample the position of the previous one.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks for network location, and declining it rejects the watch.
  mayShowUserSettingsDialog: false,
};

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (response.status === Location.PermissionStatus.DENIED) return 'denied';
  const isApproximate = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function toPositionReading({ coords, timestamp }: Location.LocationObject): PositionReading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: coords.altitude,
    altitudeAccuracyM: coords.altitudeAccuracy,
    // iOS reports CLLocation.altitude, and Android reports Location.getAltitude. Recheck on an SDK upgrade.
    altitudeDatum: Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid',
    timestampMs: timestamp,
  };
}

function toTrueHeading({ trueHeading }: Location.LocationHeadingObject): number | null {
  // -1 until the system knows a position, from which it takes the magnetic declination.
  if (trueHeading === -1) return null;
  // Android adds a westerly declination without wrapping, so other negative values are real headings.
  return (trueHeading + 360) % 360;
}

export function createGeolocation(): GeolocationClient {
  let hasRequestedPermission = false;
  return {
    async getPermission() {
      const response = await Location.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied. Prompting again is limited to once a launch,
      // because a first refusal gives the same response.
      const canPrompt = response.status === Location.PermissionStatus.DENIED && response.canAskAgain;
      return canPrompt && !hasRequestedPermission ? 'undetermined' : toLocationPermission(response);
    },

    async requestPermission() {
      const response = await Location.requestForegroundPermissionsAsync();
      hasRequestedPermission = true;
      return toLocationPermission(response);
    },

    isServiceEnabled: () => Location.hasServicesEnabledAsync(),

    async watchPosition(onReading, onError) {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => onReading(toPositionReading(location)),
        (reason) => onError(new Error(reason)),
      );
      return () => subscription.remove();
    },

    async watchHeading(onHeading) {
      const subscription = await Location.watchHeadingAsync((heading) => onHeading(toTrueHeading(heading)));
      return () => subscription.remove();
    },
  };
}
