import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateKeys, invalidateLibrary } from '../lib/invalidation';
import { deleteRoute, moveRoute, renameRoute } from '../lib/library';
import { queryKeys } from '../lib/queryKeys';

export function useRenameRoute(routeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => renameRoute(routeId, name),
    meta: { handlesErrors: true },
    async onSuccess(route) {
      queryClient.setQueryData(queryKeys.routes.detail(route.id), route);
      void queryClient.invalidateQueries({ queryKey: queryKeys.analyses.all });
      await invalidateLibrary(queryClient);
    },
  });
}

export function useMoveRoute(routeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (listId: string | null) => moveRoute(routeId, listId),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.routes.detail(routeId) });
      await invalidateLibrary(queryClient);
    },
  });
}

export function useDeleteRoute() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteRoute,
    async onSuccess() {
      // The route's analyses and public copy are deleted with it.
      const staleKeys = [
        queryKeys.analyses.histories,
        queryKeys.discover.all,
        queryKeys.riders.all,
      ];
      void invalidateKeys(queryClient, staleKeys);
      await invalidateLibrary(queryClient);
    },
  });
}
