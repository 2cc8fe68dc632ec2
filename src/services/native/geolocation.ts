import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../device';
import type { Geolocation, LocationFix } from '../geolocation';
import { createAndroidPermission, createIosPermission } from './locationPermission';

type FixListener = (fix: LocationFix | null) => void;

const FIRST_FIX_TIMEOUT_MS = 15_000;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 5,
  interval: 2_000,
  timeout: FIRST_FIX_TIMEOUT_MS,
};
/** Android reports this while it looks for a fix. Location being off has the same error code. */
const SEARCHING_ERROR_MESSAGE = 'Location not available (FusedLocationProvider).';

/**
 * All callers share one native watch: the library reuses the ids of concurrent watches, and on iOS
 * its `getCurrentPosition` ends a running one.
 */
export function createGeolocation(storage: KeyValueStorage): Geolocation {
  NativeGeolocation.setRNConfiguration({
    // On iOS the library has to ask again after "Allow Once" expires.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  const listeners = new Set<FixListener>();
  let latestFix: LocationFix | null = null;
  let stopNativeWatch: (() => void) | null = null;

  function publishFix(fix: LocationFix | null) {
    latestFix = fix;
    [...listeners].forEach(listener => listener(fix));
  }

  function watchFix(listener: FixListener) {
    listeners.add(listener);
    stopNativeWatch ??= startNativeWatch(publishFix);
    if (latestFix) {
      listener(latestFix);
    }
    const timer = setTimeout(() => {
      if (!latestFix) {
        listener(null);
      }
    }, FIRST_FIX_TIMEOUT_MS);

    return () => {
      clearTimeout(timer);
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopNativeWatch?.();
        stopNativeWatch = null;
        latestFix = null;
      }
    };
  }

  function waitForFix(): Promise<LocationFix | null> {
    return new Promise(resolve => {
      const stopWatch = watchFix(fix => {
        stopWatch();
        resolve(fix);
      });
    });
  }

  return {
    ...(Platform.OS === 'ios'
      ? createIosPermission(storage, () => listeners.size > 0)
      : createAndroidPermission()),
    getCurrentFix: async () => latestFix ?? waitForFix(),
    watchFix,
  };
}

function startNativeWatch(listener: FixListener): () => void {
  let hasReceivedFix = false;
  const watchId = NativeGeolocation.watchPosition(
    ({ coords }) => {
      hasReceivedFix = true;
      listener({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
    },
    ({ message }) => {
      if (hasReceivedFix || message !== SEARCHING_ERROR_MESSAGE) {
        listener(null);
      }
    },
    WATCH_OPTIONS,
  );
  return () => NativeGeolocation.clearWatch(watchId);
}
