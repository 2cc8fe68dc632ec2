import * as v from 'valibot';

import type { HistoryEntry, Route, RouteList, RouteSummary } from '../lib/api.gen';
import { historyEntrySchema, routeListSchema, routeSchema, routeSummarySchema } from './apiSchemas';
import type { StoredFormat } from './storedFormat';

export interface CacheEntry<Value> {
  fileName: string;
  format: StoredFormat<Value>;
}

const ROUTE_FORMAT: StoredFormat<Route> = { schema: routeSchema, migrations: [] };

export const LIBRARY_ENTRY: CacheEntry<RouteSummary[]> = {
  fileName: 'library.json',
  format: { schema: v.array(routeSummarySchema), migrations: [] },
};

export const LISTS_ENTRY: CacheEntry<RouteList[]> = {
  fileName: 'lists.json',
  format: { schema: v.array(routeListSchema), migrations: [] },
};

export const HISTORY_ENTRY: CacheEntry<HistoryEntry[]> = {
  fileName: 'history.json',
  format: { schema: v.array(historyEntrySchema), migrations: [] },
};

export function getRouteEntry(routeId: string): CacheEntry<Route> {
  return { fileName: `route-${routeId}.json`, format: ROUTE_FORMAT };
}

export function getAnalysisEntry(analysisId: string): CacheEntry<Route> {
  return { fileName: `analysis-${analysisId}.json`, format: ROUTE_FORMAT };
}
