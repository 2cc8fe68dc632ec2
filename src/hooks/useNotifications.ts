import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { deleteNotification, fetchNotifications } from '../lib/notifications';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import { useItemRemoval } from './useItemRemoval';

/** Older notifications appear as these are dismissed. */
const VISIBLE_NOTIFICATION_COUNT = 3;

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam, signal }) =>
      fetchNotifications({ cursor: pageParam, limit: VISIBLE_NOTIFICATION_COUNT }, signal),
    ...cursorPagination,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}

export function useDismissNotification() {
  return useItemRemoval({ queryKey: queryKeys.notifications, mutationFn: deleteNotification });
}
