import type { Stretch } from '../../geometry/stretches';
import { listCoordinates, type Track } from '../../geometry/track';
import type { Coordinate, MapCamera } from '../../services';
import { calculateBounds } from '../../utils/polyline';

const ROUTE_PADDING = 28;
const STRETCH_PADDING = 36;
/** Shows how the rider reaches and leaves a short stretch. */
const STRETCH_CONTEXT_M = 400;

export function createRouteCamera({ bounds }: Track): MapCamera {
  return { bounds, padding: ROUTE_PADDING };
}

export function createStretchCamera(
  track: Track,
  { startDistanceM, endDistanceM }: Stretch,
  extraCoordinates: readonly Coordinate[] = [],
): MapCamera {
  const coordinates = listCoordinates(track, {
    startDistanceM: startDistanceM - STRETCH_CONTEXT_M,
    endDistanceM: endDistanceM + STRETCH_CONTEXT_M,
  });
  return {
    bounds: calculateBounds(coordinates.concat(extraCoordinates)),
    padding: STRETCH_PADDING,
  };
}
