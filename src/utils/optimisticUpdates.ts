import type { Rider } from '../lib/api.gen';

export interface RatingSummary {
  averageRating: number | null;
  ratingCount: number;
  myRating: number | null;
}

/** Predicts the summary after the reader rates with `stars`, replacing any earlier rating. */
export function applyRating(summary: RatingSummary, stars: number): RatingSummary {
  const otherStarSum = (summary.averageRating ?? 0) * summary.ratingCount - (summary.myRating ?? 0);
  const ratingCount = summary.ratingCount + (summary.myRating === null ? 1 : 0);
  return { averageRating: (otherStarSum + stars) / ratingCount, ratingCount, myRating: stars };
}

/** Predicts the rider after the reader follows or unfollows them. Idempotent. */
export function applyFollow(rider: Rider, isFollowed: boolean): Rider {
  return rider.isFollowed === isFollowed
    ? rider
    : { ...rider, isFollowed, followerCount: rider.followerCount + (isFollowed ? 1 : -1) };
}
