import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isTransientError } from '../lib/errors';
import { cursorPagination } from '../lib/pagination';
import { fetchWithCacheFallback, setStaleQueryData } from './cacheFallback';

interface CachedPagesOptions<Page, Selection> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  /** Resolves with all the cached items as one page, or undefined when nothing is cached. */
  readCachedPage: () => Promise<Page | undefined>;
  select: (data: InfiniteData<Page>) => Selection;
  getPollIntervalMs?: (data: InfiniteData<Page>) => number | false;
}

/** An infinite query that the offline cache answers when the server does not. */
export function useCachedPages<Page extends { nextCursor: string | null }, Selection>({
  queryKey,
  fetchPage,
  readCachedPage,
  select,
  getPollIntervalMs,
}: CachedPagesOptions<Page, Selection>) {
  const queryClient = useQueryClient();

  async function readFromCache(): Promise<InfiniteData<Page> | undefined> {
    const page = await readCachedPage();
    return page && { pages: [page], pageParams: [cursorPagination.initialPageParam] };
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: context =>
      fetchWithCacheFallback(context, {
        fetchFromServer: () => fetchPage(context.pageParam, context.signal),
        readFromCache,
      }),
    ...cursorPagination,
    select,
    networkMode: 'offlineFirst',
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => !state.error && state.data && getPollIntervalMs?.(state.data),
  });

  const isNextPageUnavailable = query.isFetchNextPageError && isTransientError(query.error);
  const showCachedItems = useEffectEvent(async () =>
    setStaleQueryData(queryClient, queryKey, await readFromCache()),
  );

  useEffect(() => {
    if (isNextPageUnavailable) {
      void showCachedItems();
    }
  }, [isNextPageUnavailable]);

  return query;
}
