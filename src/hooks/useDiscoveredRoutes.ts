import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';

import { fetchDiscoveredRoutes } from '../lib/discover';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import type { CameraPosition } from '../services/mapCamera';
import { createSearchArea } from '../utils/discoverArea';
import { createFilterParams, type RouteFilters } from '../utils/discoverFilters';

export type DiscoveredRoutesQuery = ReturnType<typeof useDiscoveredRoutes>;

/** The public routes around `position`, nearest first. */
export function useDiscoveredRoutes(position: CameraPosition | null, filters: RouteFilters) {
  const windowSize = useWindowDimensions();
  const filter = position && {
    ...createSearchArea(position, windowSize),
    ...createFilterParams(filters),
  };

  return useInfiniteQuery({
    queryKey: queryKeys.discover.list(filter),
    queryFn: filter
      ? ({ pageParam, signal }) => fetchDiscoveredRoutes({ ...filter, cursor: pageParam }, signal)
      : skipToken,
    ...cursorPagination,
    select: flattenPages,
    subscribed: useIsFocused(),
    meta: { filters },
    // The markers stay while the map moves, but routes that other filters selected never show.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta?.filters === filters ? previousData : undefined,
  });
}
