import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Resolves once the active queries under `staleKeys` have been fetched again. */
export async function invalidateKeys(queryClient: QueryClient, staleKeys: readonly QueryKey[]) {
  await Promise.all(staleKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}

/** Refreshes the library's routes and lists, which also syncs the offline cache. */
export function invalidateLibrary(queryClient: QueryClient) {
  return invalidateKeys(queryClient, [queryKeys.routes.lists, queryKeys.routeLists]);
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
