import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Rider, RiderReference } from '../lib/api.gen';
import { invalidateCommunity } from '../lib/invalidation';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import {
  fetchRider,
  fetchRiderList,
  fetchRiderRoutes,
  updateBlock,
  updateFollow,
  type RiderListKind,
} from '../lib/riders';
import { showToast } from '../stores/toast';
import { applyFollow } from '../utils/optimisticUpdates';

/** Stale data is fetched again when the screen regains focus, since a tab never remounts. */
export function useRider(riderId: string) {
  return useQuery({
    queryKey: queryKeys.riders.detail(riderId),
    queryFn: ({ signal }) => fetchRider(riderId, signal),
    subscribed: useIsFocused(),
  });
}

export function useRiderRoutes(riderId: string) {
  return useInfiniteQuery({
    queryKey: queryKeys.riders.routes(riderId),
    queryFn: ({ pageParam, signal }) => fetchRiderRoutes({ riderId, cursor: pageParam }, signal),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useRiderList(riderId: string, kind: RiderListKind) {
  return useInfiniteQuery({
    queryKey: kind === 'blocked' ? queryKeys.riders.blocked : queryKeys.riders[kind](riderId),
    queryFn: ({ pageParam, signal }) =>
      fetchRiderList({ riderId, kind, cursor: pageParam }, signal),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** The name to show. An absent `rider` is a deleted account. */
export function useRiderName(rider: RiderReference | undefined): string {
  const { t } = useTranslation('community');
  return rider ? rider.displayName || t('rider.unnamed') : t('rider.deleted');
}

/** Returns `savedRider` with any pending change applied, so a failure rolls back by itself. */
export function useFollow(savedRider: Rider | undefined) {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: updateFollow,
    // Changes in one scope reach the server in order.
    scope: { id: 'follow' },
    async onSuccess(_reply, { id, isFollowed }) {
      queryClient.setQueryData<Rider>(
        queryKeys.riders.detail(id),
        cachedRider => cachedRider && applyFollow(cachedRider, isFollowed),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.discover.all });
      await queryClient.invalidateQueries({ queryKey: queryKeys.riders.all });
    },
  });

  // A recycled list row keeps the mutation of the rider that it showed before.
  const isChanging = savedRider && isPending && variables.id === savedRider.id;
  const rider = isChanging ? applyFollow(savedRider, variables.isFollowed) : savedRider;
  return {
    rider,
    toggleFollow: () => rider && mutate({ id: rider.id, isFollowed: !rider.isFollowed }),
  };
}

export function useUpdateBlock() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateBlock,
    async onSuccess(_reply, { isBlocked }) {
      await invalidateCommunity(queryClient);
      showToast({ message: t(isBlocked ? 'block.done' : 'block.unblocked') });
    },
  });
}
