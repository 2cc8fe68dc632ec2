import type { InfiniteData } from '@tanstack/react-query';

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

/** Spread into the options of `useInfiniteQuery`; `pageParam` is then the request's `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(lastPage: Page) =>
    lastPage.nextCursor ?? undefined,
};

export function flattenPages<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap(page => page.items);
}
