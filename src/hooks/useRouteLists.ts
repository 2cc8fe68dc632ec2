import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { RouteList } from '../lib/api.gen';
import { invalidateKeys } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';
import {
  createRouteList,
  deleteRouteList,
  fetchRouteLists,
  renameRouteList,
  reorderRouteLists,
} from '../lib/routeLists';
import { LISTS_ENTRY } from '../offline/cacheEntries';
import { fetchWithCacheFallback } from '../offline/cacheFallback';
import { useOfflineStorage } from '../offline/OfflineProvider';

const REORDER_MUTATION_KEY = ['reorderRouteLists'];

/** The rider's lists in their order, also offline. */
export function useRouteLists() {
  const { cache } = useOfflineStorage();
  return useQuery({
    queryKey: queryKeys.routeLists,
    queryFn: context =>
      fetchWithCacheFallback(context, {
        fetchFromServer: () => fetchRouteLists(context.signal),
        readFromCache: () => cache.readEntry(LISTS_ENTRY),
      }),
    networkMode: 'offlineFirst',
  });
}

/** Renames the list `listId`, or creates a list without it. */
export function useSaveRouteList(listId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => (listId ? renameRouteList(listId, name) : createRouteList(name)),
    meta: { handlesErrors: true },
    onSuccess: () => invalidateKeys(queryClient, [queryKeys.routeLists]),
  });
}

export function useDeleteRouteList() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteRouteList,
    async onSuccess() {
      void invalidateKeys(queryClient, [queryKeys.routes.all]);
      await invalidateKeys(queryClient, [queryKeys.routeLists]);
    },
  });
}

/** Shows the new order at once, and restores the previous one after a failure. */
export function useReorderRouteLists() {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.routeLists;
  return useMutation({
    mutationKey: REORDER_MUTATION_KEY,
    mutationFn: reorderRouteLists,
    scope: { id: 'reorderRouteLists' },
    async onMutate(lists) {
      await queryClient.cancelQueries({ queryKey });
      const previousLists = queryClient.getQueryData<RouteList[]>(queryKey);
      queryClient.setQueryData(queryKey, lists);
      return previousLists;
    },
    onError: (_error, _lists, previousLists) => queryClient.setQueryData(queryKey, previousLists),
    onSettled() {
      // A refetch between two queued requests would show the earlier order.
      if (queryClient.isMutating({ mutationKey: REORDER_MUTATION_KEY }) === 1) {
        void invalidateKeys(queryClient, [queryKey]);
      }
    },
  });
}
