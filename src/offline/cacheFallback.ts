import { onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { ConnectionError, isTransientError } from '../lib/errors';

/** A reply within this time is shown without the cached copy flashing before it. */
const SLOW_REPLY_DELAY_MS = 500;

interface DataSources<Reply> {
  fetchFromServer: () => Promise<Reply>;
  /** Resolves with data in the query's shape, or undefined when nothing is cached. */
  readFromCache: () => Promise<unknown>;
}

/**
 * The body of a `queryFn` with `networkMode: 'offlineFirst'`. When the server is slow or
 * unavailable, a query without data gets the cached copy, which a later reply replaces.
 */
export async function fetchWithCacheFallback<Reply>(
  { client, queryKey }: { client: QueryClient; queryKey: QueryKey },
  { fetchFromServer, readFromCache }: DataSources<Reply>,
): Promise<Reply> {
  const request = onlineManager.isOnline()
    ? fetchFromServer()
    : Promise.reject(new ConnectionError({ isTimeout: false }));
  const hasData = () => client.getQueryData(queryKey) !== undefined;

  if (!hasData() && (await isSlowOrUnavailable(request))) {
    const cachedData = await readFromCache();
    if (!hasData()) {
      setStaleQueryData(client, queryKey, cachedData);
    }
  }
  return request;
}

/** Stale data is fetched again on reconnection. Undefined `data` has no effect. */
export function setStaleQueryData(client: QueryClient, queryKey: QueryKey, data: unknown) {
  client.setQueryData(queryKey, data, { updatedAt: 0 });
}

function isSlowOrUnavailable(request: Promise<unknown>): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(true), SLOW_REPLY_DELAY_MS);
    void request
      .then(() => false, isTransientError)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
