import { HttpStatusCode } from 'axios';

import type { HistoryEntry, Route, RouteSummary } from '../lib/api.gen';
import { ApiError } from '../lib/errors';
import { fetchHistory, fetchRoutes } from '../lib/library';
import type { PageRequest } from '../lib/pagination';
import { fetchAnalysis, fetchRoute } from '../lib/routeDetail';
import { fetchRouteLists } from '../lib/routeLists';
import {
  getAnalysisEntry,
  getRouteEntry,
  HISTORY_ENTRY,
  LIBRARY_ENTRY,
  LISTS_ENTRY,
  type CacheEntry,
} from './cacheEntries';
import type { CacheWriter, FileCache } from './fileCache';

const MAX_TRACK_BYTES = 250 * 1024 * 1024;
/** With the server's limit of 5,000 routes, this keeps the index under Android's 2 MB. */
const MAX_HISTORY_ENTRIES = 2000;
const PAGE_SIZE = 200;

const LISTING_FILE_NAMES = [LIBRARY_ENTRY.fileName, LISTS_ENTRY.fileName, HISTORY_ENTRY.fileName];

/** Failures that concern one track. Any other would repeat for the rest, so it ends the sync. */
const SKIPPED_STATUSES: readonly number[] = [
  HttpStatusCode.NotFound,
  HttpStatusCode.InternalServerError,
];

interface SyncOptions {
  /** Identifies the settings that the server renders replies with. A change renews every track. */
  userFingerprint: string;
  signal?: AbortSignal;
  /** No further track is stored once the stored ones reach this size. */
  maxTrackBytes?: number;
}

export interface SyncResult {
  routeCount: number;
  cachedRouteCount: number;
  hasRunningAnalysis: boolean;
}

interface TrackDownload {
  entry: CacheEntry<Route>;
  revision: string;
  fetchTrack: () => Promise<Route>;
}

/** Makes `cache` a copy of the account's library, downloading only what is new, changed or damaged. */
export function syncCache(cache: FileCache, options: SyncOptions): Promise<SyncResult> {
  const { signal, maxTrackBytes = MAX_TRACK_BYTES } = options;
  return cache.updateEntries(async writer => {
    const [routes, lists, history] = await Promise.all([
      fetchAllPages(page => fetchRoutes(page, signal)),
      fetchRouteLists(signal),
      fetchAllPages(page => fetchHistory(page, signal), MAX_HISTORY_ENTRIES),
    ]);
    const routeDownloads = planRouteDownloads(routes, options);
    const downloads = [...routeDownloads, ...planAnalysisDownloads(history, options)];

    await retainTracks(writer, downloads);
    await writer.writeEntry(LIBRARY_ENTRY, routes);
    await writer.writeEntry(LISTS_ENTRY, lists);
    await writer.writeEntry(HISTORY_ENTRY, history);
    await storeTracks(writer, downloads, maxTrackBytes);

    return {
      routeCount: routes.length,
      cachedRouteCount: routeDownloads.filter(download => isUpToDate(writer, download)).length,
      hasRunningAnalysis: routes.some(route => route.status === 'analysing'),
    };
  }, signal);
}

async function fetchAllPages<Item>(
  fetchPage: (page: PageRequest) => Promise<{ items: Item[]; nextCursor: string | null }>,
  maxItemCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxItemCount);
  return items;
}

/** The most recently changed route comes first, as the likeliest to be ridden next. */
function planRouteDownloads(
  routes: RouteSummary[],
  { userFingerprint, signal }: SyncOptions,
): TrackDownload[] {
  return [...routes]
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map(({ id, updatedAt }) => ({
      entry: getRouteEntry(id),
      revision: `${userFingerprint} ${updatedAt}`,
      fetchTrack: () => fetchRoute(id, signal),
    }));
}

/** A route's own entry holds its current analysis. A past one changes only with the route's name. */
function planAnalysisDownloads(
  history: HistoryEntry[],
  { userFingerprint, signal }: SyncOptions,
): TrackDownload[] {
  return history
    .filter(analysis => !analysis.isCurrent)
    .map(({ id, routeName }) => ({
      entry: getAnalysisEntry(id),
      revision: `${userFingerprint} ${routeName}`,
      fetchTrack: () => fetchAnalysis(id, signal),
    }));
}

/** Stores `downloads` in order, and evicts those beyond `maxTrackBytes`. */
async function storeTracks(writer: CacheWriter, downloads: TrackDownload[], maxTrackBytes: number) {
  let totalBytes = 0;
  for (const [index, download] of downloads.entries()) {
    if (totalBytes >= maxTrackBytes) {
      await retainTracks(writer, downloads.slice(0, index));
      return;
    }
    if (!isUpToDate(writer, download)) {
      await storeTrack(writer, download);
    }
    totalBytes += writer.getRecord(download.entry.fileName)?.sizeBytes ?? 0;
  }
}

async function storeTrack(writer: CacheWriter, { entry, revision, fetchTrack }: TrackDownload) {
  try {
    await writer.writeEntry(entry, await fetchTrack(), revision);
  } catch (error) {
    if (!(error instanceof ApiError && SKIPPED_STATUSES.includes(error.status))) {
      throw error;
    }
  }
}

function retainTracks(writer: CacheWriter, downloads: TrackDownload[]) {
  const trackFileNames = downloads.map(({ entry }) => entry.fileName);
  return writer.removeAllExcept([...LISTING_FILE_NAMES, ...trackFileNames]);
}

function isUpToDate(writer: CacheWriter, { entry, revision }: TrackDownload): boolean {
  return writer.getRecord(entry.fileName)?.revision === revision;
}
