import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createGeolocation } from '@/platform/geolocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const locationModule = jest.requireMock('expo-location');
const geolocation = createGeolocation();
const TIMESTAMP_MS = 1_799_580_000_000;

async function startWatch() {
  const [remove, onReading, onError] = [jest.fn(), jest.fn(), jest.fn()];
  locationModule.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = await geolocation.watchPosition(onReading, onError);
  const [options, emitLocation, emitError] = locationModule.watchPositionAsync.mock.lastCall;
  return { options, emitLocation, emitError, onReading, onError, remove, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['undetermined', { status: 'undetermined', android: { accuracy: 'none' } }],
  ['denied', { status: 'denied', android: { accuracy: 'none' } }],
  ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
  ['granted', { status: 'granted', android: { accuracy: 'fine' } }],
  ['undetermined', { status: 'undetermined', ios: { scope: 'none', accuracy: 'reduced' } }],
  ['denied', { status: 'denied', ios: { scope: 'none', accuracy: 'reduced' } }],
  ['approximate', { status: 'granted', ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ['granted', { status: 'granted', ios: { scope: 'whenInUse', accuracy: 'full' } }],
])('permission %s for response %j', (expectedPermission, response) => {
  test('getPermission returns it', async () => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValueOnce(response);

    expect(await geolocation.getPermission()).toBe(expectedPermission);
  });

  test('requestPermission returns it', async () => {
    locationModule.requestForegroundPermissionsAsync.mockResolvedValueOnce(response);

    expect(await geolocation.requestPermission()).toBe(expectedPermission);
  });
});

describe('a denied permission on Android', () => {
  function mockDenial(canAskAgain: boolean) {
    const response = { status: 'denied', canAskAgain, android: { accuracy: 'none' } };
    locationModule.getForegroundPermissionsAsync.mockResolvedValueOnce(response);
    locationModule.requestForegroundPermissionsAsync.mockResolvedValue(response);
  }

  test('is undetermined at launch when the system can prompt again', async () => {
    mockDenial(true);

    expect(await createGeolocation().getPermission()).toBe('undetermined');
  });

  test('is denied at launch when the system cannot prompt again', async () => {
    mockDenial(false);

    expect(await createGeolocation().getPermission()).toBe('denied');
  });

  test('is denied after the user refuses the prompt', async () => {
    mockDenial(true);
    const client = createGeolocation();

    await client.requestPermission();

    expect(await client.getPermission()).toBe('denied');
  });
});

test.each([true, false])('reports location services enabled as %s', async (isEnabled) => {
  locationModule.hasServicesEnabledAsync.mockResolvedValueOnce(isEnabled);

  expect(await geolocation.isServiceEnabled()).toBe(isEnabled);
});

test('watches every second with no distance filter and no settings dialog', async () => {
  const { options } = await startWatch();

  expect(options).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  ['android', 'ellipsoid'],
  ['ios', 'seaLevel'],
] as const)('reports a location on %s with altitudeDatum %s', async (os, altitudeDatum) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { emitLocation, onReading } = await startWatch();

  emitLocation({
    coords: {
      latitude: -30.7,
      longitude: 121.4,
      accuracy: 4,
      altitude: 372,
      altitudeAccuracy: 6,
      heading: 0,
      speed: 0,
    },
    timestamp: TIMESTAMP_MS,
  });

  expect(onReading).toHaveBeenCalledWith({
    lat: -30.7,
    lon: 121.4,
    accuracyM: 4,
    altitudeM: 372,
    altitudeAccuracyM: 6,
    altitudeDatum,
    timestampMs: TIMESTAMP_MS,
  });
});

test.each([
  ['android', 0],
  ['ios', -1],
] as const)('leaves the %s marker %d for an unknown accuracy unchanged', async (os, marker) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { emitLocation, onReading } = await startWatch();

  emitLocation({
    coords: { latitude: -30.7, longitude: 121.4, accuracy: marker, altitude: 0, altitudeAccuracy: marker },
    timestamp: TIMESTAMP_MS,
  });

  expect(onReading).toHaveBeenCalledWith(
    expect.objectContaining({ accuracyM: marker, altitudeAccuracyM: marker }),
  );
});

test('converts the iOS error string to an Error', async () => {
  const { emitError, onError } = await startWatch();

  emitError('Cannot obtain current location');

  expect(onError).toHaveBeenCalledWith(new Error('Cannot obtain current location'));
});

test('removes the subscription on unsubscribe', async () => {
  const { unsubscribe, remove } = await startWatch();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('rejects when the watch cannot start', async () => {
  locationModule.watchPositionAsync.mockRejectedValueOnce(
    new Error('Not authorized to use location services'),
  );

  await expect(geolocation.watchPosition(jest.fn(), jest.fn())).rejects.toThrow('Not authorized');
});

describe('watchHeading', () => {
  test.each([
    [0, 0],
    [271.5, 271.5],
    [-1, null],
    [-12, 348],
  ])('reports trueHeading %d as %s', async (trueHeading, expectedHeading) => {
    const onHeading = jest.fn();
    await geolocation.watchHeading(onHeading);
    const [emitHeading] = locationModule.watchHeadingAsync.mock.lastCall;

    emitHeading({ trueHeading, magHeading: 5, accuracy: 3 });

    expect(onHeading).toHaveBeenCalledWith(expectedHeading);
  });

  test('removes the subscription when unsubscribed', async () => {
    const remove = jest.fn();
    locationModule.watchHeadingAsync.mockResolvedValueOnce({ remove });
    const unsubscribe = await geolocation.watchHeading(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
