import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { AnalysisSummary, HistoryEntry, Route, RouteSummary } from '../lib/api.gen';
import { flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';

/**
 * Returns the latest analysis that Library or History lists for `route` when `route` predates it,
 * as a cached copy does after an interrupted sync. The route is then fetched again.
 */
export function useNewerAnalysis({ id, analysis }: Route): AnalysisSummary | undefined {
  const queryClient = useQueryClient();
  const [latest] = [
    ...(analysis ? [analysis] : []),
    ...listLoadedItems<HistoryEntry>(queryClient, queryKeys.analyses.histories),
    ...listLoadedItems<RouteSummary>(queryClient, queryKeys.routes.lists).flatMap(
      ({ analysisSummary }) => analysisSummary ?? [],
    ),
  ]
    .filter(({ routeId }) => routeId === id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const isOutdated = latest?.id !== analysis?.id;

  useEffect(() => {
    if (isOutdated) {
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.routes.detail(id) },
        { cancelRefetch: false },
      );
    }
  }, [isOutdated, id, queryClient]);

  return isOutdated ? latest : undefined;
}

function listLoadedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}
