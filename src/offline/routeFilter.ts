import type { RouteSort, RouteSummary } from '../lib/api.gen';
import type { RouteFilter } from '../lib/queryKeys';
import { getImportName, type PendingImport } from './importQueue';

/** Ascending keys. Unknown values sort last. */
const SORT_KEYS: Record<RouteSort, (route: RouteSummary) => number | string> = {
  newest: route => -Date.parse(route.createdAt),
  name: route => foldName(route.name),
  distance: route => -route.distanceM,
  gain: route => -(route.gainM ?? -1),
  score: route => -(route.score ?? 0),
};

/** Searches, filters and sorts cached routes as the server does. */
export function applyRouteFilter(routes: RouteSummary[], filter: RouteFilter): RouteSummary[] {
  const { sort = 'newest' } = filter;
  const idDirection = sort === 'name' ? 1 : -1;
  return routes
    .filter(route => matchesRouteFilter(route, filter))
    .map(route => ({ route, key: SORT_KEYS[sort](route) }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) ||
        idDirection * compareKeys(first.route.id, second.route.id),
    )
    .map(({ route }) => route);
}

/** The imports that match `filter`, newest first, without those that already have a route's card. */
export function selectVisibleImports(
  pendingImports: PendingImport[],
  visibleRoutes: RouteSummary[],
  filter: RouteFilter,
): PendingImport[] {
  return pendingImports
    .filter(item => matchesRouteFilter({ ...item, name: getImportName(item) }, filter))
    .filter(({ routeId }) => !visibleRoutes.some(route => route.id === routeId))
    .reverse();
}

function matchesRouteFilter(
  route: { name: string; listId?: string | null },
  { listId, search }: RouteFilter,
): boolean {
  return (
    (!listId || route.listId === listId) &&
    (!search || foldName(route.name).includes(foldName(search)))
  );
}

/** Removes case, accents, the style of apostrophes and the dot of the Catalan "l·l". */
function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f·]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

function compareKeys(first: number | string, second: number | string): number {
  return Number(first > second) - Number(first < second);
}
