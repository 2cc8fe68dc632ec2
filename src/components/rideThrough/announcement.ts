import { containsDistance, sortBySeverity } from '../../geometry/stretches';
import type { Hazard } from '../../lib/api.gen';

/** A hazard this near is announced even while the rider is inside another. */
const WARNING_DISTANCE_M = 300;

export interface Announcement {
  hazard: Hazard;
  /** Whether the rider is inside the hazard. */
  isCurrent: boolean;
  /** To the hazard's end while inside it, else to its start. */
  remainingM: number;
}

/** Returns null when no hazard is left. */
export function selectAnnouncement(
  hazards: readonly Hazard[],
  distanceM: number,
): Announcement | null {
  const [current] = sortBySeverity(hazards.filter(hazard => containsDistance(hazard, distanceM)));
  const next = findNextHazard(hazards, distanceM);
  if (next && (!current || next.startDistanceM - distanceM <= WARNING_DISTANCE_M)) {
    return { hazard: next, isCurrent: false, remainingM: next.startDistanceM - distanceM };
  }
  return current
    ? { hazard: current, isCurrent: true, remainingM: current.endDistanceM - distanceM }
    : null;
}

/** Returns a position shortly before the first hazard that is not yet near, or null. */
export function findSkipTarget(hazards: readonly Hazard[], distanceM: number): number | null {
  const next = findNextHazard(hazards, distanceM + WARNING_DISTANCE_M);
  return next ? Math.ceil(next.startDistanceM - WARNING_DISTANCE_M) : null;
}

function findNextHazard(hazards: readonly Hazard[], distanceM: number): Hazard | undefined {
  return sortBySeverity(hazards.filter(hazard => hazard.startDistanceM > distanceM)).sort(
    (first, second) => first.startDistanceM - second.startDistanceM,
  )[0];
}
