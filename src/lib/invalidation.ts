import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

const LIBRARY_KEYS = [queryKeys.routes.lists, queryKeys.routeLists];

/**
 * Resolves once the active queries under `staleKeys` have been fetched again. When those keys cover
 * the library it also starts a sync of the offline cache, without waiting for the downloads.
 */
export async function invalidateKeys(queryClient: QueryClient, staleKeys: readonly QueryKey[]) {
  const refetches = staleKeys.map(queryKey => {
    // Invalidation alone lets a running first request finish, although it predates the change.
    void queryClient.cancelQueries({
      queryKey,
      type: 'active',
      predicate: ({ state }) => state.data === undefined,
    });
    return queryClient.invalidateQueries({ queryKey });
  });
  if (LIBRARY_KEYS.some(libraryKey => staleKeys.some(key => partialMatchKey(libraryKey, key)))) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.cacheSync });
  }
  await Promise.all(refetches);
}

export function invalidateLibrary(queryClient: QueryClient) {
  return invalidateKeys(queryClient, LIBRARY_KEYS);
}

/** Refreshes what the start or the end of an analysis changes, the quota included. */
export function invalidateAnalysedRoute(queryClient: QueryClient, routeId: string) {
  return invalidateKeys(queryClient, [
    queryKeys.me,
    queryKeys.routes.lists,
    queryKeys.routes.detail(routeId),
    queryKeys.analyses.histories,
    queryKeys.analyses.progress(routeId),
    queryKeys.weather.route(routeId),
  ]);
}

/** Refreshes every query that shows public routes, comments or their authors. */
export function invalidateCommunity(queryClient: QueryClient) {
  const { routes, discover, riders, comments } = queryKeys;
  return invalidateKeys(queryClient, [routes.all, discover.all, riders.all, comments.all]);
}
