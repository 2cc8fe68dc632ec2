import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

type PagedItems = InfiniteData<{ items: { id: string }[] }>;

interface ItemRemovalOptions<Variables> {
  /** The key of an infinite query. */
  queryKey: QueryKey;
  mutationFn: (variables: Variables) => Promise<void>;
  onRemoved?: (variables: Variables) => void;
}

/** A mutation that removes the item `variables.id` from a list at once, and restores it on failure. */
export function useItemRemoval<Variables extends { id: string }>({
  queryKey,
  mutationFn,
  onRemoved,
}: ItemRemovalOptions<Variables>) {
  const queryClient = useQueryClient();
  const mutationKey = ['removeItem', ...queryKey];

  return useMutation({
    mutationKey,
    mutationFn,
    async onMutate({ id }) {
      await queryClient.cancelQueries({ queryKey });
      const snapshot = queryClient.getQueryData<PagedItems>(queryKey);
      if (snapshot) {
        const pages = snapshot.pages.map(page => ({
          ...page,
          items: page.items.filter(item => item.id !== id),
        }));
        queryClient.setQueryData(queryKey, { ...snapshot, pages });
      }
      return snapshot;
    },
    onSuccess: (_reply, variables) => onRemoved?.(variables),
    onError(_error, _variables, snapshot) {
      queryClient.setQueryData(queryKey, snapshot);
    },
    onSettled() {
      // A refetch would restore the items whose removal is still pending.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
