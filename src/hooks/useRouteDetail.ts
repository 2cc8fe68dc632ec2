import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../lib/queryKeys';
import { fetchAnalysis, fetchRoute } from '../lib/routeDetail';

const ANALYSING_POLL_INTERVAL_MS = 2000;

/** An own route or a public copy; with `analysisId`, the route as it was in that analysis. */
export function useRouteDetail(routeId: string, analysisId?: string) {
  return useQuery({
    queryKey: analysisId ? queryKeys.analyses.detail(analysisId) : queryKeys.routes.detail(routeId),
    queryFn: ({ signal }) =>
      analysisId ? fetchAnalysis(analysisId, signal) : fetchRoute(routeId, signal),
    refetchInterval: ({ state }) =>
      !state.error && state.data?.status === 'analysing' && ANALYSING_POLL_INTERVAL_MS,
  });
}
