import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateKeys } from '../lib/invalidation';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import {
  disconnectStrava,
  fetchStravaConnection,
  fetchStravaRoutes,
  isStravaAccessError,
} from '../lib/strava';

export function useStravaConnection() {
  return useQuery({
    queryKey: queryKeys.strava.connection,
    queryFn: ({ signal }) => fetchStravaConnection(signal),
    // importedRouteCount changes with every import and deletion.
    staleTime: 0,
  });
}

export function useStravaRoutes(search: string, isLinked: boolean) {
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.strava.routes(search),
    queryFn: ({ pageParam, signal }) =>
      fetchStravaRoutes({ search: search || undefined, cursor: pageParam }, signal),
    select: flattenPages,
    enabled: isLinked,
    placeholderData: keepPreviousData,
    // Each visit shows what Strava has now, but all riders share one rate limit.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  useStravaLinkInvalidation(query.error);
  return query;
}

/** Refetches the link's state when `error` reports that Voral has lost its access to Strava. */
export function useStravaLinkInvalidation(error: Error | null) {
  const queryClient = useQueryClient();
  const hasLostAccess = isStravaAccessError(error);

  useEffect(() => {
    if (hasLostAccess) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.strava.connection });
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
  }, [hasLostAccess, queryClient]);
}

export function useDisconnectStrava() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: disconnectStrava,
    async onSuccess(_result, { deleteRoutes }) {
      const libraryKeys = [queryKeys.routes.all, queryKeys.routeLists, queryKeys.analyses.all];
      const staleKeys = [queryKeys.me, queryKeys.strava.all, ...(deleteRoutes ? libraryKeys : [])];
      await invalidateKeys(queryClient, staleKeys);
    },
  });
}
