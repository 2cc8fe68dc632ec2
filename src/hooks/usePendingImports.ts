import { useMutation, useQuery, useQueryClient, type MutationMeta } from '@tanstack/react-query';

import { queryKeys } from '../lib/queryKeys';
import type { PendingImport } from '../offline/importQueue';
import { useOfflineStorage } from '../offline/OfflineProvider';

const NO_IMPORTS: PendingImport[] = [];

/** The imports that are waiting on this phone or were rejected, oldest first. */
export function usePendingImports(): PendingImport[] {
  const { importQueue } = useOfflineStorage();
  const { data = NO_IMPORTS } = useQuery({
    queryKey: queryKeys.pendingImports,
    queryFn: importQueue.listImports,
    networkMode: 'always',
  });
  return data;
}

/**
 * Returns a function that queues an import, and rejects when the phone cannot store it. Pass the
 * `idempotencyKey` of any earlier attempt: the server may have received that attempt.
 */
export function useAddPendingImport() {
  const { importQueue } = useOfflineStorage();
  return useQueueMutation(importQueue.addImport, { handlesErrors: true }).mutateAsync;
}

export function useRemovePendingImport() {
  return useQueueMutation(useOfflineStorage().importQueue.removeImport);
}

export function useRetryRejectedImport() {
  const { importQueue } = useOfflineStorage();
  return useQueueMutation((pendingImport: PendingImport) =>
    importQueue.updateImport({ ...pendingImport, rejection: undefined }),
  );
}

function useQueueMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
  meta?: MutationMeta,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.pendingImports }),
  });
}
