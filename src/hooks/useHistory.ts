import type { HistoryEntry, HistoryPage } from '../lib/api.gen';
import { fetchHistory } from '../lib/library';
import { flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import { HISTORY_ENTRY } from '../offline/cacheEntries';
import { useOfflineStorage } from '../offline/OfflineProvider';
import { useCachedPages } from '../offline/useCachedPages';

/** The analyses of `routeId`, or of every route without it, newest first and also offline. */
export function useHistory(routeId?: string) {
  const { cache } = useOfflineStorage();
  return useCachedPages<HistoryPage, HistoryEntry[]>({
    queryKey: queryKeys.analyses.history(routeId),
    fetchPage: (cursor, signal) => fetchHistory({ routeId, cursor }, signal),
    async readCachedPage() {
      const entries = await cache.readEntry(HISTORY_ENTRY);
      const items = entries?.filter(entry => !routeId || entry.routeId === routeId);
      return items && { items, nextCursor: null };
    },
    select: flattenPages,
  });
}
