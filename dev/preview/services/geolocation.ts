import type { Geolocation, LocationFix, LocationPermission } from '../../../src/services';
import { useSwitches } from '../switches';

const ACCURACY_M = 10;

export const geolocation: Geolocation = {
  hasPermission: async () =>
    useSwitches.getState().wasLocationRequested && getPermission() === 'granted',

  async requestPermission() {
    useSwitches.setState({ wasLocationRequested: true });
    return getPermission();
  },

  getCurrentFix: async () => getFix(),

  watchFix(listener) {
    listener(getFix());
    return useSwitches.subscribe(() => listener(getFix()));
  },
};

function getPermission(): LocationPermission {
  const { locationOutcome } = useSwitches.getState();
  return locationOutcome === 'noFix' ? 'granted' : locationOutcome;
}

function getFix(): LocationFix | null {
  const { locationOutcome, position } = useSwitches.getState();
  return locationOutcome === 'granted' ? { ...position, accuracyM: ACCURACY_M } : null;
}
