import type { Profile } from '../lib/api.gen';
import { findInterval, interpolateValue } from './interpolation';

/** The gradient is measured over this distance to each side, which evens out elevation noise. */
const GRADIENT_RADIUS_M = 75;

/** Returns null where the elevation is unknown. */
export function getElevationAt(
  { distancesM, elevationsM }: Pick<Profile, 'distancesM' | 'elevationsM'>,
  distanceM: number,
): number | null {
  'worklet';
  const { fromIndex, toIndex, fraction } = findInterval(distancesM, distanceM);
  const fromM = elevationsM[fromIndex] ?? null;
  const toM = fraction > 0 ? (elevationsM[toIndex] ?? null) : fromM;
  return fromM === null || toM === null ? null : interpolateValue(fromM, toM, fraction);
}

/** Returns a percentage that is positive uphill, or null where the elevation is unknown. */
export function getGradientAt(profile: Profile, distanceM: number): number | null {
  const beforeM = Math.max(distanceM - GRADIENT_RADIUS_M, 0);
  const afterM = Math.min(distanceM + GRADIENT_RADIUS_M, profile.distancesM.at(-1) ?? 0);
  const fromM = getElevationAt(profile, beforeM);
  const toM = getElevationAt(profile, afterM);
  if (fromM === null || toM === null || afterM <= beforeM) {
    return null;
  }
  return (100 * (toM - fromM)) / (afterM - beforeM);
}

/** Returns the riding time from the start, in seconds. */
export function getElapsedAt({ distancesM, elapsedS }: Profile, distanceM: number): number {
  const { fromIndex, toIndex, fraction } = findInterval(distancesM, distanceM);
  return interpolateValue(elapsedS[fromIndex] ?? 0, elapsedS[toIndex] ?? 0, fraction);
}

/** Returns null when the profile has no elevation at all. */
export function calculateElevationRange({ elevationsM }: Profile) {
  const knownM = elevationsM.filter(elevationM => elevationM !== null);
  return knownM.length > 0 ? { minM: Math.min(...knownM), maxM: Math.max(...knownM) } : null;
}
