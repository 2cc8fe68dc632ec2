import type { MapBounds, MapViewport } from '../services';
import { calculateMetresPerPoint } from '../services/mapCamera';
import { calculateOverviewTolerance, type DetailWindow } from './simplify';
import type { Track } from './track';

const TOLERANCE_POINTS = 0.6;
/** Encoded polylines round coordinates to about a metre, so a finer line would only be jagged. */
const MIN_TOLERANCE_M = 1;

/**
 * Returns the window that `viewport` needs, or null when the overview is accurate enough. It is
 * `currentWindow` itself while that still serves, so a short pan draws nothing again.
 */
export function selectDetailWindow(
  track: Track,
  viewport: MapViewport,
  currentWindow: DetailWindow | null,
): DetailWindow | null {
  const exactToleranceM = calculateMetresPerPoint(viewport) * TOLERANCE_POINTS;
  const toleranceM = Math.max(2 ** Math.floor(Math.log2(exactToleranceM)), MIN_TOLERANCE_M);
  if (exactToleranceM >= calculateOverviewTolerance(track)) {
    return null;
  }
  if (
    currentWindow?.toleranceM === toleranceM &&
    containsBounds(currentWindow.bounds, viewport.bounds)
  ) {
    return currentWindow;
  }
  const { west, south, east, north } = viewport.bounds;
  const marginDeg = Math.max(east - west, north - south);
  return {
    toleranceM,
    bounds: {
      west: west - marginDeg,
      south: south - marginDeg,
      east: east + marginDeg,
      north: north + marginDeg,
    },
  };
}

export function containsBounds(outer: MapBounds, inner: MapBounds): boolean {
  return (
    outer.west <= inner.west &&
    outer.south <= inner.south &&
    outer.east >= inner.east &&
    outer.north >= inner.north
  );
}
