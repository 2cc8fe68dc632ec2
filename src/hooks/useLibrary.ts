import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RoutePage, RouteSort, RouteSummary } from '../lib/api.gen';
import { invalidateKeys, invalidateLibrary } from '../lib/invalidation';
import { fetchRoutes } from '../lib/library';
import { flattenPages } from '../lib/pagination';
import { queryKeys, type RouteFilter } from '../lib/queryKeys';
import { LIBRARY_ENTRY } from '../offline/cacheEntries';
import { useOfflineStorage } from '../offline/OfflineProvider';
import { applyRouteFilter } from '../offline/routeFilter';
import { useCachedPages } from '../offline/useCachedPages';
import { ANALYSING_POLL_INTERVAL_MS } from './useRouteDetail';

export const DEFAULT_SORT: RouteSort = 'newest';

/** The routes that match `filter`, also offline. Polls while one of them is being analysed. */
export function useLibraryRoutes(filter: RouteFilter) {
  const queryClient = useQueryClient();
  const query = useCachedPages({
    ...useRouteSources(filter),
    select: flattenPages<RouteSummary>,
    getPollIntervalMs: data => flattenPages(data).some(isAnalysing) && ANALYSING_POLL_INTERVAL_MS,
  });
  const hasRunningAnalysis = query.data?.some(isAnalysing);

  // The end of an analysis adds to the history, or returns the quota.
  useEffect(() => {
    if (hasRunningAnalysis) {
      return () => {
        void invalidateKeys(queryClient, [queryKeys.me, queryKeys.analyses.histories]);
      };
    }
  }, [hasRunningAnalysis, queryClient]);

  return query;
}

/** The number of routes in the whole library, once it is known. */
export function useRouteCount(): number | undefined {
  return useCachedPages({
    ...useRouteSources({ sort: DEFAULT_SORT }),
    select: ({ pages }) => pages[0]?.totalCount,
  }).data;
}

export function useRefreshLibrary() {
  const queryClient = useQueryClient();
  return () => invalidateLibrary(queryClient);
}

function isAnalysing({ status }: RouteSummary): boolean {
  return status === 'analysing';
}

function useRouteSources(filter: RouteFilter) {
  const { cache } = useOfflineStorage();
  return {
    queryKey: queryKeys.routes.list(filter),
    fetchPage: (cursor: string | undefined, signal: AbortSignal) =>
      fetchRoutes({ ...filter, cursor }, signal),
    async readCachedPage(): Promise<RoutePage | undefined> {
      const routes = await cache.readEntry(LIBRARY_ENTRY);
      const items = routes && applyRouteFilter(routes, filter);
      return items && { items, nextCursor: null, totalCount: items.length };
    },
  };
}
