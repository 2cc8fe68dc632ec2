import dayjs from 'dayjs';

import type { Route } from '../lib/api.gen';
import { getElapsedAt, getElevationAt, getGradientAt } from './profile';
import { containsDistance, sortBySeverity, type Stretch } from './stretches';

/** A finger cannot choose a position exactly, and some hazards have no length. */
const FINDING_RADIUS_M = 30;

/** Returns everything that is known about one position along a route. */
export function describePoint(
  { profile, analysis }: Pick<Route, 'profile' | 'analysis'>,
  distanceM: number,
) {
  const isNear = (stretch: Stretch) =>
    stretch.startDistanceM - FINDING_RADIUS_M <= distanceM &&
    distanceM <= stretch.endDistanceM + FINDING_RADIUS_M;
  const segments = analysis?.segments ?? [];
  // Where two segments meet, the rider is about to ride the second.
  const segment =
    segments.filter(candidate => containsDistance(candidate, distanceM)).at(-1) ??
    segments.find(isNear);
  const elapsedS = getElapsedAt(profile, distanceM);
  return {
    elevationM: getElevationAt(profile, distanceM),
    gradientPercent: getGradientAt(profile, distanceM),
    elapsedS,
    /** Null when the analysis has no start time, as on a saved copy. */
    passAt: analysis?.weatherFor
      ? dayjs(analysis.weatherFor).add(elapsedS, 'second').toDate()
      : null,
    /** Null where the track is unchecked. */
    road: segment && segment.osmWayId !== null ? segment : null,
    hazards: sortBySeverity(analysis?.hazards.filter(isNear) ?? []),
    notices: analysis?.notices.filter(isNear) ?? [],
  };
}
