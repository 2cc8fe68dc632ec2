import type { Comment, Publication, Report, Rider, Route } from '../src/lib/api.gen';
import { NOW } from './builders';
import { buildAnalysis, buildRoute } from './routeBuilders';

const AUTHOR = { id: 'rider-2', displayName: 'Isard Veloç' };

export function buildRider(overrides: Partial<Rider> = {}): Rider {
  return {
    ...AUTHOR,
    xp: 60,
    level: 2,
    publishedCount: 1,
    followerCount: 7,
    followingCount: 3,
    isFollowed: false,
    isBlocked: false,
    ...overrides,
  };
}

export function buildPublication(overrides: Partial<Publication> = {}): Publication {
  return {
    author: AUTHOR,
    description: 'Quiet before nine.',
    publishedAt: NOW,
    ratingCount: 1,
    commentCount: 1,
    myRating: null,
    ...overrides,
  };
}

export function buildPublicRoute(overrides: Partial<Route> = {}): Route {
  const analysis = buildAnalysis({ weatherFor: null, uncheckedSources: ['weather'] });
  return buildRoute({
    id: 'public-1',
    ownerId: AUTHOR.id,
    isPublic: true,
    averageRating: 5,
    publication: buildPublication(),
    analysis,
    analysisSummary: analysis,
    ...overrides,
  });
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    routeId: 'public-1',
    text: 'Loose gravel on the descent.',
    createdAt: NOW,
    author: AUTHOR,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'comment-1',
    targetType: 'comment',
    route: { id: 'public-1', name: 'La Rabassa' },
    outlines: [],
    text: 'Cheap wheels here',
    author: AUTHOR,
    reportCount: 3,
    reasons: ['spam'],
    hidden: true,
    createdAt: NOW,
    ...overrides,
  };
}
