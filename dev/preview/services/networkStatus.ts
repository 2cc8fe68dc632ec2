import { createStore } from 'zustand';

import type { NetworkStatus } from '../../../src/services';
import { OFFLINE_COOKIE } from '../addresses.mts';
import { useSwitches } from '../switches';

const isOnlineStore = createStore(() => true);

function updateConnection() {
  const { isOffline } = useSwitches.getState();
  document.cookie = isOffline ? OFFLINE_COOKIE : `${OFFLINE_COOKIE}; max-age=0`;
  isOnlineStore.setState(navigator.onLine && !isOffline);
}

updateConnection();
useSwitches.subscribe(updateConnection);
window.addEventListener('online', updateConnection);
window.addEventListener('offline', updateConnection);

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    listener(isOnlineStore.getState());
    return isOnlineStore.subscribe(isOnline => listener(isOnline));
  },
};
