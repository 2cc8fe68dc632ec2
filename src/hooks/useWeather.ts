import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { StartDay } from '../lib/api.gen';
import { queryKeys } from '../lib/queryKeys';
import { fetchStartDays, fetchWeatherPreview } from '../lib/weather';
import { listNeighbourStarts } from '../utils/startTimes';

const STALE_TIME_MS = 120_000;

function createPreviewOptions(routeId: string, startAt: string) {
  return queryOptions({
    queryKey: queryKeys.weather.preview(routeId, startAt),
    queryFn: ({ signal }) => fetchWeatherPreview(routeId, startAt, signal),
    staleTime: STALE_TIME_MS,
  });
}

/** The start hours of the forecast window, by day in the phone's time zone. Premium. */
export function useStartDays(routeId: string) {
  const [timeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  return useQuery({
    queryKey: queryKeys.weather.starts(routeId, timeZone),
    queryFn: ({ signal }) => fetchStartDays(routeId, timeZone, signal),
    staleTime: STALE_TIME_MS,
  });
}

/**
 * The weather for `startAt`; once it has loaded, its neighbours in `days` are prefetched. While
 * `isPlaceholderData` is true, `data` is still the previous start's. Premium.
 */
export function useWeatherPreview(
  routeId: string,
  startAt: string,
  days: readonly StartDay[] | undefined,
) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...createPreviewOptions(routeId, startAt),
    placeholderData: keepPreviousData,
  });
  const hasLoaded = query.isSuccess && !query.isPlaceholderData;

  useEffect(() => {
    if (hasLoaded && days) {
      for (const neighbour of listNeighbourStarts(startAt, days)) {
        void queryClient.prefetchQuery(createPreviewOptions(routeId, neighbour));
      }
    }
  }, [queryClient, routeId, startAt, days, hasLoaded]);

  return query;
}
