import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../lib/queryKeys';
import { fetchAnalysis, fetchRoute } from '../lib/routeDetail';
import { getAnalysisEntry, getRouteEntry } from '../offline/cacheEntries';
import { fetchWithCacheFallback } from '../offline/cacheFallback';
import { useOfflineStorage } from '../offline/OfflineProvider';

export const ANALYSING_POLL_INTERVAL_MS = 2000;

/**
 * An own route, also offline, or a public copy. With `analysisId`, the route as it was in that
 * analysis. Offline, `data` and `error` are both set.
 */
export function useRouteDetail(routeId: string, analysisId?: string) {
  const { cache } = useOfflineStorage();
  return useQuery({
    queryKey: analysisId ? queryKeys.analyses.detail(analysisId) : queryKeys.routes.detail(routeId),
    queryFn: ({ signal, ...context }) =>
      fetchWithCacheFallback(context, {
        fetchFromServer: () =>
          analysisId ? fetchAnalysis(analysisId, signal) : fetchRoute(routeId, signal),
        readFromCache: () =>
          cache.readEntry(analysisId ? getAnalysisEntry(analysisId) : getRouteEntry(routeId)),
      }),
    networkMode: 'offlineFirst',
    refetchInterval: ({ state }) =>
      !state.error && state.data?.status === 'analysing' && ANALYSING_POLL_INTERVAL_MS,
  });
}
