import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

import type { KeyValueStorage } from '../device';
import type { Geolocation, LocationPermission } from '../geolocation';

type PermissionService = Pick<Geolocation, 'hasPermission' | 'requestPermission'>;

const WAS_REQUESTED_KEY = 'locationPermissionRequested';
const PROBE_TIMEOUT_MS = 200;

export function createAndroidPermission(): PermissionService {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return {
    hasPermission: () => PermissionsAndroid.check(ACCESS_COARSE_LOCATION),

    async requestPermission() {
      const statuses = Object.values(
        await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
      );
      // The user may grant the approximate location only.
      if (statuses.includes('granted')) {
        return 'granted';
      }
      return statuses.includes('never_ask_again') ? 'blocked' : 'denied';
    },
  };
}

/** iOS prompts only once, so every refusal is `blocked`. */
export function createIosPermission(
  storage: KeyValueStorage,
  isWatching: () => boolean,
): PermissionService {
  let hasRequestedSinceLaunch = false;

  async function requestPermission(): Promise<LocationPermission> {
    // The library answers the first request of a process, and later ones only on a change.
    if (!hasRequestedSinceLaunch) {
      const permission = await requestAuthorization();
      hasRequestedSinceLaunch = true;
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      return permission;
    }
    // The probe would end a running watch.
    return isWatching() ? 'granted' : probePermission();
  }

  return {
    requestPermission,
    // The library cannot read the permission, but a request shows no prompt once it was answered.
    hasPermission: async () =>
      (await storage.getItem(WAS_REQUESTED_KEY)) !== null &&
      (await requestPermission()) === 'granted',
  };
}

function requestAuthorization(): Promise<LocationPermission> {
  return new Promise(resolve =>
    NativeGeolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('blocked'),
    ),
  );
}

/** Without the permission a position request fails at once; any other outcome means granted. */
function probePermission(): Promise<LocationPermission> {
  return new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      { timeout: PROBE_TIMEOUT_MS },
    ),
  );
}
