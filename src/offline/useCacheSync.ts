import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { useUserFingerprint } from '../hooks/useUser';
import { queryKeys } from '../lib/queryKeys';
import { useOfflineStorage } from './OfflineProvider';
import { syncCache, type SyncResult } from './syncCache';

const SYNC_STALE_TIME_MS = 5 * 60 * 1000;
const RUNNING_ANALYSIS_SYNC_INTERVAL_MS = 5000;

/**
 * Syncs the offline cache at start, on reconnection, on return to the app and whenever
 * `invalidateKeys` covers the library. Mounted once.
 */
export function useCacheSync() {
  useQuery({
    ...useSyncQueryOptions(),
    staleTime: SYNC_STALE_TIME_MS,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) =>
      !state.error && state.data?.hasRunningAnalysis ? RUNNING_ANALYSIS_SYNC_INTERVAL_MS : false,
    notifyOnChangeProps: [],
  });
}

/** Observes the sync without starting one. `data` is null until the first has finished. */
export function useCacheSyncState() {
  return useQuery({ ...useSyncQueryOptions(), enabled: false });
}

function useSyncQueryOptions() {
  const { cache } = useOfflineStorage();
  const userFingerprint = useUserFingerprint();
  return queryOptions<SyncResult | null>({
    queryKey: [...queryKeys.cacheSync, userFingerprint],
    async queryFn({ client, signal }) {
      const startedAtMs = Date.now();
      const result = await syncCache(cache, { userFingerprint, signal });
      removeOlderQueries(client, startedAtMs);
      return result;
    },
    // An invalidation restarts a running query only when that query has data.
    initialData: null,
    initialDataUpdatedAt: 0,
  });
}

/** Offline, an older reply left in memory would be shown instead of the cached copy. */
function removeOlderQueries(queryClient: QueryClient, syncStartedAtMs: number) {
  for (const queryKey of [queryKeys.routes.all, queryKeys.analyses.histories]) {
    queryClient.removeQueries({
      queryKey,
      predicate: query =>
        query.getObserversCount() === 0 && query.state.dataUpdatedAt < syncStartedAtMs,
    });
  }
}
