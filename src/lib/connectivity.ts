import { onlineManager } from '@tanstack/react-query';

import type { NetworkStatus } from '../services';
import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';
import { apiClient } from './client';

const PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Never rejects: the client's interceptor records the outcome in the connectivity store. */
export async function probeServer(): Promise<void> {
  await Promise.allSettled([apiClient.get('/healthz', { timeout: PROBE_TIMEOUT_MS })]);
}

/**
 * Pauses queries while the app is offline, and probes an unreachable server until it answers.
 * Returns the function that stops the monitor.
 */
export function startConnectivityMonitor(networkStatus: NetworkStatus): () => void {
  let isProbing = false;

  async function probeUnreachableServer() {
    const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
    if (hasNetwork && !isServerReachable && !isProbing) {
      isProbing = true;
      await probeServer();
      isProbing = false;
    }
  }

  onlineManager.setEventListener(setOnline => {
    setOnline(selectIsOnline(useConnectivityStore.getState()));
    return useConnectivityStore.subscribe(state => setOnline(selectIsOnline(state)));
  });
  // A failure on the previous network says nothing about the new one.
  const unsubscribe = networkStatus.subscribe(hasNetwork =>
    useConnectivityStore.setState({ hasNetwork, isServerReachable: true }),
  );
  const probeTimer = setInterval(probeUnreachableServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}
