import { useMutation } from '@tanstack/react-query';

import { probeServer } from '../lib/connectivity';
import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';

/** False while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function useServerProbe() {
  return useMutation({ mutationFn: probeServer });
}
