import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeServices } from '../../../jest/fakeServices';
import { createGeolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

const FIX = { lat: 42.5, lon: 1.5, accuracyM: 8 };
const DENIED_ERROR = { code: 1, PERMISSION_DENIED: 1 };
const TIMEOUT_ERROR = { code: 3, PERMISSION_DENIED: 1 };

beforeEach(() => jest.clearAllMocks());

function createService(platform, storage = createFakeServices().keyValueStorage) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createGeolocation(storage);
}

function emitFix() {
  const [onPosition] = NativeGeolocation.watchPosition.mock.lastCall;
  onPosition({ coords: { latitude: 42.5, longitude: 1.5, accuracy: 8 } });
}

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'blocked'],
])('reads Android statuses fine=%s, coarse=%s as %s', async (fine, coarse, expected) => {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });

  expect(await createService('android').requestPermission()).toBe(expected);
});

describe('permission on iOS', () => {
  function grantNextRequest() {
    NativeGeolocation.requestAuthorization.mockImplementationOnce(onGrant => onGrant());
  }

  test('is checked without a prompt before the first request', async () => {
    expect(await createService('ios').hasPermission()).toBe(false);
    expect(NativeGeolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  test('is blocked after a refusal', async () => {
    NativeGeolocation.requestAuthorization.mockImplementationOnce((_, onError) =>
      onError(DENIED_ERROR),
    );

    expect(await createService('ios').requestPermission()).toBe('blocked');
  });

  test('is still granted after a restart', async () => {
    const storage = createFakeServices().keyValueStorage;
    grantNextRequest();
    await createService('ios', storage).requestPermission();
    grantNextRequest();

    expect(await createService('ios', storage).hasPermission()).toBe(true);
  });

  test.each([
    ['granted', TIMEOUT_ERROR],
    ['blocked', DENIED_ERROR],
  ])('is %s on a second request when the probe fails with %p', async (expected, probeError) => {
    const geolocation = createService('ios');
    grantNextRequest();
    await geolocation.requestPermission();
    NativeGeolocation.getCurrentPosition.mockImplementationOnce((_, onError) =>
      onError(probeError),
    );

    expect(await geolocation.requestPermission()).toBe(expected);
  });
});

test.each([
  ['Location not available (FusedLocationProvider).', FIX],
  ['Location not available (FusedLocationProvider/settings).', null],
])('after the error "%s" and then a fix, resolves with %p', async (message, expected) => {
  const currentFix = createService('android').getCurrentFix();
  const [, onError] = NativeGeolocation.watchPosition.mock.lastCall;

  onError({ message });
  emitFix();

  expect(await currentFix).toEqual(expected);
});

test('resolves with the first fix', async () => {
  const currentFix = createService('android').getCurrentFix();

  emitFix();

  expect(await currentFix).toEqual(FIX);
});

test('resolves with null after 15 seconds without a fix', async () => {
  const currentFix = createService('android').getCurrentFix();

  jest.advanceTimersByTime(15_000);

  expect(await currentFix).toBeNull();
});

test('keeps a watch running after another caller got its fix', async () => {
  const geolocation = createService('ios');
  geolocation.watchFix(jest.fn());
  const currentFix = geolocation.getCurrentFix();

  emitFix();
  await currentFix;

  expect(NativeGeolocation.clearWatch).not.toHaveBeenCalled();
});

test('gives a second watcher the latest fix at once', () => {
  const geolocation = createService('ios');
  const listener = jest.fn();
  geolocation.watchFix(jest.fn());
  emitFix();

  geolocation.watchFix(listener);

  expect(listener).toHaveBeenCalledWith(FIX);
});

test('stops the native watch with the last watcher', () => {
  const stopWatch = createService('android').watchFix(jest.fn());

  stopWatch();

  expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(1000);
});
