import polyline from '@mapbox/polyline';
import dayjs from 'dayjs';

import type { AnalysisSummary, RouteSummary, User } from '../src/lib/api.gen';

/** The fake clock's time at the start of a rendered test: a Thursday. */
export const NOW = '2027-05-06T10:00:00Z';

const TOKEN_LIFETIME_DAYS = 30;

export function buildToken({ ageDays = 0 } = {}): string {
  const issuedAt = dayjs(NOW).subtract(ageDays, 'day');
  const claims = { iat: issuedAt.unix(), exp: issuedAt.add(TOKEN_LIFETIME_DAYS, 'day').unix() };
  return `header.${btoa(JSON.stringify(claims))}.signature`;
}

export const PREMIUM_USER: Partial<User> = {
  entitlement: 'premium',
  subscription: { plan: 'annual', expiresAt: '2028-05-06T10:00:00Z' },
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'marta@voral.test',
    displayName: 'Marta Serra',
    language: 'en',
    units: 'metric',
    roadSpeedKmh: 25,
    gravelSpeedKmh: 15,
    appliedPace: { roadSpeedKmh: 25, gravelSpeedKmh: 15 },
    trialStartedAt: '2027-05-01T10:00:00Z',
    trialEndsAt: '2027-05-15T10:00:00Z',
    entitlement: 'trial',
    analysesThisMonth: 0,
    monthKey: '2027-05',
    monthlyAnalysisLimit: 3,
    quotaResetsAt: '2027-06-01T00:00:00Z',
    xp: 0,
    level: 1,
    levelStartXp: 0,
    nextLevelXp: 50,
    role: 'rider',
    stravaLinked: false,
    createdAt: '2027-05-01T10:00:00Z',
    ...overrides,
  };
}

export function buildAnalysisSummary(overrides: Partial<AnalysisSummary> = {}): AnalysisSummary {
  return {
    id: 'analysis-1',
    routeId: 'route-1',
    createdAt: NOW,
    weatherFor: NOW,
    reason: 'first',
    score: 3,
    hazardCount: 2,
    hazardTypes: ['tunnel', 'dangerous_road'],
    checkedPercent: 100,
    isPartial: false,
    uncheckedSources: [],
    ...overrides,
  };
}

export function buildRouteSummary(overrides: Partial<RouteSummary> = {}): RouteSummary {
  const outline = polyline.encode([
    [42.556, 1.533],
    [42.567, 1.6],
    [42.536, 1.583],
    [42.545, 1.515],
  ]);
  return {
    id: 'route-1',
    ownerId: 'user-1',
    name: "Coll d'Ordino i Beixalís",
    bikeType: 'road',
    source: 'gpx',
    distanceM: 44_700,
    gainM: 1346,
    listId: null,
    status: 'analysed',
    score: 3,
    lastAnalysedAt: NOW,
    isPublic: false,
    startLat: 42.556,
    startLon: 1.533,
    geohash: 'sp94h',
    createdAt: NOW,
    updatedAt: NOW,
    outlines: [outline],
    analysisSummary: buildAnalysisSummary(),
    averageRating: null,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null, totalCount: items.length };
}
