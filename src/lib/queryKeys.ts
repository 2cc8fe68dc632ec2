import type { operations } from './api.gen';

type QueryFilter<Operation extends keyof operations> = Omit<
  NonNullable<operations[Operation]['parameters']['query']>,
  'cursor' | 'limit'
>;

export type RouteFilter = QueryFilter<'listRoutes'>;
export type DiscoverFilter = QueryFilter<'discoverRoutes'>;

/** Keys are hierarchical: invalidating one also invalidates every key that it is a prefix of. */
export const queryKeys = {
  me: ['me'],
  notifications: ['notifications'],
  routeLists: ['routeLists'],
  reports: ['reports'],
  pendingImports: ['pendingImports'],
  cacheSync: ['cacheSync'],
  billing: {
    products: ['billing', 'products'],
    receiptDelivery: ['billing', 'receiptDelivery'],
  },
  routes: {
    all: ['routes'],
    lists: ['routes', 'list'],
    list: (filter: RouteFilter) => ['routes', 'list', filter] as const,
    detail: (routeId: string) => ['routes', 'detail', routeId] as const,
  },
  analyses: {
    all: ['analyses'],
    histories: ['analyses', 'history'],
    history: (routeId?: string) => ['analyses', 'history', { routeId }] as const,
    detail: (analysisId: string) => ['analyses', 'detail', analysisId] as const,
    progress: (routeId: string) => ['analyses', 'progress', routeId] as const,
  },
  imports: {
    preview: (filePath: string) => ['imports', 'preview', filePath] as const,
    localName: (filePath?: string) => ['imports', 'localName', filePath] as const,
  },
  weather: {
    route: (routeId: string) => ['weather', routeId] as const,
    preview: (routeId: string, startAt: string) =>
      ['weather', routeId, 'preview', startAt] as const,
    starts: (routeId: string, timeZone: string) =>
      ['weather', routeId, 'starts', timeZone] as const,
  },
  alternatives: {
    all: ['alternatives'],
    list: (hazardId: string) => ['alternatives', hazardId] as const,
  },
  strava: {
    all: ['strava'],
    connection: ['strava', 'connection'],
    routes: (search: string) => ['strava', 'routes', search] as const,
    preview: (stravaRouteId: string) => ['strava', 'preview', stravaRouteId] as const,
  },
  publications: {
    preview: (routeId: string, hidesEnds: boolean) =>
      ['publications', 'preview', routeId, hidesEnds] as const,
  },
  discover: {
    all: ['discover'],
    initialCamera: ['discover', 'initialCamera'],
    list: (filter: DiscoverFilter | null) => ['discover', 'list', filter] as const,
  },
  comments: {
    all: ['comments'],
    list: (routeId: string) => ['comments', routeId] as const,
  },
  riders: {
    all: ['riders'],
    blocked: ['riders', 'blocked'],
    detail: (riderId: string) => ['riders', riderId, 'detail'] as const,
    routes: (riderId: string) => ['riders', riderId, 'routes'] as const,
    followers: (riderId: string) => ['riders', riderId, 'followers'] as const,
    following: (riderId: string) => ['riders', riderId, 'following'] as const,
  },
} as const;
