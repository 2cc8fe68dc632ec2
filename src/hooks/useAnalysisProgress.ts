import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchProgress, subscribeToProgress } from '../lib/analysisJobs';
import { invalidateAnalysedRoute } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';

const POLL_INTERVAL_MS = 1000;
/** A socket can go silent without closing, as when the phone changes network. */
const POLL_INTERVAL_WITH_SOCKET_MS = 5000;

/** Follows the route's latest analysis over a WebSocket, and by polling when that fails. */
export function useAnalysisProgress(routeId: string) {
  const queryClient = useQueryClient();
  const [isSocketClosed, setIsSocketClosed] = useState(false);
  const pollIntervalMs = isSocketClosed ? POLL_INTERVAL_MS : POLL_INTERVAL_WITH_SOCKET_MS;
  const query = useQuery({
    queryKey: queryKeys.analyses.progress(routeId),
    queryFn: ({ signal }) => fetchProgress(routeId, signal),
    // The result of one analysis must never be shown for the next.
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'analysing' && pollIntervalMs,
  });
  const status = query.data?.status;

  useEffect(() => {
    if (status === 'analysing') {
      const queryKey = queryKeys.analyses.progress(routeId);
      setIsSocketClosed(false);
      return subscribeToProgress(routeId, {
        async onProgress(progress) {
          // The reply to a poll in flight may be older than this message.
          await queryClient.cancelQueries({ queryKey });
          queryClient.setQueryData(queryKey, progress);
        },
        onClose: () => setIsSocketClosed(true),
      });
    }
  }, [status, routeId, queryClient]);

  useEffect(() => {
    if (status === 'analysed' || status === 'failed') {
      void invalidateAnalysedRoute(queryClient, routeId);
    }
  }, [status, routeId, queryClient]);

  return query;
}
