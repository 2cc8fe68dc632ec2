import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { applyAlternative, fetchAlternatives, undoDetour } from '../lib/alternatives';
import { requestAnalysis } from '../lib/analysisJobs';
import type { Route } from '../lib/api.gen';
import { hasErrorCode } from '../lib/errors';
import { createIdempotencyKey } from '../lib/idempotency';
import { invalidateAnalysedRoute } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';
import { showToast } from '../stores/toast';

/** A second stale answer this soon after a re-analysis is an error, not a reason for another. */
const MIN_REANALYSIS_INTERVAL_MS = 60_000;

/**
 * The detours around one hazard. When the server finds the analysis too old for them, the route is
 * analysed again, after which the caller passes the matching hazard of the new analysis.
 */
export function useAlternatives(route: Pick<Route, 'id' | 'status'>, hazardId: string) {
  const queryClient = useQueryClient();
  const reanalysis = useMutation({
    mutationFn: () => requestAnalysis(route.id, createIdempotencyKey()),
    onSuccess: () => invalidateAnalysedRoute(queryClient, route.id),
  });
  const isReanalysing = reanalysis.isPending || route.status === 'analysing';
  const query = useQuery({
    queryKey: queryKeys.alternatives.list(hazardId),
    queryFn: ({ signal }) => fetchAlternatives(hazardId, signal),
    enabled: !isReanalysing,
    // Candidates expire, so none is kept for a later visit.
    gcTime: 0,
  });

  const isStale = hasErrorCode(query.error, 'analysis_stale');
  const startReanalysis = useEffectEvent(() => {
    if (Date.now() - reanalysis.submittedAt > MIN_REANALYSIS_INTERVAL_MS) {
      reanalysis.mutate();
    }
  });
  useEffect(() => {
    if (isStale) {
      startReanalysis();
    }
  }, [isStale]);

  // The library's cards and the history show the new analysis too.
  useEffect(() => {
    if (route.status === 'analysing') {
      return () => {
        void invalidateAnalysedRoute(queryClient, route.id);
      };
    }
  }, [queryClient, route.id, route.status]);

  const isWaiting = isReanalysing || (isStale && reanalysis.isIdle);
  return {
    data: isWaiting || isStale ? undefined : query.data,
    error: isWaiting ? null : query.error,
    isPaused: query.isPaused,
    isReanalysing: isWaiting,
    refetch: () => (isStale ? reanalysis.mutate() : query.refetch()),
  };
}

export function useApplyAlternative(routeId: string) {
  const { t } = useTranslation(['explore', 'common']);
  const queryClient = useQueryClient();
  const undo = useUndoDetour();
  return useMutation({
    mutationFn: applyAlternative,
    onSuccess(route) {
      storeChangedRoute(queryClient, route);
      showToast({
        message: t('alternatives.applied'),
        action: { label: t('common:actions.undo'), onPress: () => undo.mutate(routeId) },
      });
    },
    onError(error) {
      // A request whose reply was lost may have changed the route too.
      void invalidateAnalysedRoute(queryClient, routeId);
      if (hasErrorCode(error, 'alternative_stale')) {
        void queryClient.resetQueries({ queryKey: queryKeys.alternatives.all });
      }
    },
  });
}

export function useUndoDetour() {
  const { t } = useTranslation('explore');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: undoDetour,
    onSuccess(route) {
      storeChangedRoute(queryClient, route);
      showToast({ message: t('alternatives.undone') });
    },
  });
}

function storeChangedRoute(queryClient: QueryClient, route: Route) {
  queryClient.setQueryData(queryKeys.routes.detail(route.id), route);
  void invalidateAnalysedRoute(queryClient, route.id);
}
