import type { HistoryEntry, Route, RouteList } from '../src/lib/api.gen';
import { apiStub } from './apiStub';
import { buildAnalysisSummary, buildPage } from './builders';

export function buildRouteList(overrides: Partial<RouteList> = {}): RouteList {
  return {
    id: 'list-1',
    ownerId: 'user-1',
    name: 'Club rides',
    order: 0,
    routeCount: 0,
    ...overrides,
  };
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    ...buildAnalysisSummary(),
    routeName: 'La Rabassa',
    distanceM: 25_500,
    isCurrent: false,
    ...overrides,
  };
}

interface Library {
  routes?: Route[];
  lists?: RouteList[];
  history?: HistoryEntry[];
}

/** Serves the listings, unfiltered, and each of `routes`. */
export function stubLibrary({ routes = [], lists = [], history = [] }: Library) {
  apiStub.onGet('/routes').reply(200, buildPage(routes));
  apiStub.onGet('/lists').reply(200, buildPage(lists));
  apiStub.onGet('/analyses').reply(200, buildPage(history));
  routes.forEach(route => apiStub.onGet(`/routes/${route.id}`).reply(200, route));
}
