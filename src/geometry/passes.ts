import type { Coordinate } from '../services';
import { clampValue, interpolateValue } from './interpolation';
import {
  calculateMetresPerLongitudeDegree,
  getCoordinateAt,
  METRES_PER_DEGREE,
  type Track,
} from './track';

/** Wide enough for two noisy recordings of one road, and narrower than a hairpin. */
const SAME_LOCATION_RADIUS_M = 15;
/** Positions that are closer than this along the track belong to one pass. */
const MIN_PASS_SEPARATION_M = 150;

export interface TrackProjection {
  /** Along the track. */
  distanceM: number;
  /** From the projected coordinate to the track. */
  offsetM: number;
}

export function projectOntoTrack(track: Track, coordinate: Coordinate): TrackProjection {
  let nearest = { distanceM: 0, offsetM: Infinity };
  visitNearbyEdges(track, coordinate, projection => {
    if (projection.offsetM < nearest.offsetM) {
      nearest = projection;
    }
    return nearest.offsetM;
  });
  return nearest;
}

/** Returns, in riding order, `distanceM` and each other distance at which the track is there. */
export function listPasses(track: Track, distanceM: number): number[] {
  const passes: TrackProjection[] = [];
  let previousDistanceM = -Infinity;
  visitNearbyEdges(track, getCoordinateAt(track, distanceM), projection => {
    if (projection.offsetM <= SAME_LOCATION_RADIUS_M) {
      if (projection.distanceM - previousDistanceM >= MIN_PASS_SEPARATION_M) {
        passes.push(projection);
      } else if (projection.offsetM < passes.at(-1)!.offsetM) {
        passes[passes.length - 1] = projection;
      }
      previousDistanceM = projection.distanceM;
    }
    return SAME_LOCATION_RADIUS_M;
  });
  const otherPassesM = passes
    .map(pass => pass.distanceM)
    .filter(passM => Math.abs(passM - distanceM) >= MIN_PASS_SEPARATION_M);
  return [distanceM, ...otherPassesM].sort((first, second) => first - second);
}

/**
 * Projects `origin` onto the track's edges in riding order. `visit` returns the largest offset that
 * it still needs, and the edges that the track cannot have brought that near are skipped.
 */
function visitNearbyEdges(
  { lats, lons, distancesM }: Track,
  origin: Coordinate,
  visit: (projection: TrackProjection) => number,
) {
  const metresPerLongitudeDegree = calculateMetresPerLongitudeDegree(origin.lat);
  let resumeDistanceM = 0;
  for (let index = 1; index < lats.length; index++) {
    const toM = distancesM[index]!;
    const fromM = distancesM[index - 1]!;
    // An edge without length may be a gap, after which the track can be anywhere.
    if (toM === fromM) {
      resumeDistanceM = 0;
      continue;
    }
    if (toM < resumeDistanceM) {
      continue;
    }
    const fromX = (lons[index - 1]! - origin.lon) * metresPerLongitudeDegree;
    const fromY = (lats[index - 1]! - origin.lat) * METRES_PER_DEGREE;
    const edgeX = (lons[index]! - lons[index - 1]!) * metresPerLongitudeDegree;
    const edgeY = (lats[index]! - lats[index - 1]!) * METRES_PER_DEGREE;
    const squaredLength = edgeX * edgeX + edgeY * edgeY;
    const fraction =
      squaredLength > 0 ? clampValue(-(fromX * edgeX + fromY * edgeY) / squaredLength, 0, 1) : 0;
    const distanceM = interpolateValue(fromM, toM, fraction);
    const offsetM = Math.hypot(fromX + edgeX * fraction, fromY + edgeY * fraction);
    resumeDistanceM = distanceM + offsetM - visit({ distanceM, offsetM });
  }
}
