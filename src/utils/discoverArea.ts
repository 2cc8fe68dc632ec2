import { measureDistance } from '../geometry/track';
import type { RouteSummary } from '../lib/api.gen';
import type { DiscoverFilter } from '../lib/queryKeys';
import type { Coordinate, MapCamera } from '../services';
import { calculateViewport, type CameraPosition, type MapSize } from '../services/mapCamera';
import { calculateBounds } from './polyline';

/** Shows about 20 km across a phone: the starts that a rider can cycle to. */
export const NEARBY_ZOOM = 11;

/** Routes that start this near each other belong in one overview. */
const REGION_RADIUS_M = 30_000;
/** About 3 km, so that an overview of a single start still shows its surroundings. */
const REGION_MARGIN_DEG = 0.03;
/** About 100 m. A smaller movement of the map needs no new request. */
const COORDINATE_FRACTION_DIGITS = 3;

type SearchArea = Pick<DiscoverFilter, 'bbox' | 'near'>;
type RouteStart = Pick<RouteSummary, 'startLat' | 'startLon'>;

export function getRouteStart({ startLat, startLon }: RouteStart): Coordinate {
  return { lat: startLat, lon: startLon };
}

/** Never smaller than at `NEARBY_ZOOM`, so that zooming in on a track keeps its route listed. */
export function createSearchArea({ center, zoom }: CameraPosition, size: MapSize): SearchArea {
  const { bounds } = calculateViewport({ center, zoom: Math.min(zoom, NEARBY_ZOOM) }, size);
  return {
    bbox: [bounds.west, bounds.south, bounds.east, bounds.north].map(roundDegrees),
    near: [center.lon, center.lat].map(roundDegrees),
  };
}

export function createWorldSearchArea({ lat, lon }: Coordinate): SearchArea {
  return { bbox: [-180, -90, 180, 90], near: [lon, lat].map(roundDegrees) };
}

/** Frames the start of the first route and those in its region. Null without routes. */
export function createRegionCamera(routes: readonly RouteStart[]): MapCamera | null {
  const starts = routes.map(getRouteStart);
  const [firstStart] = starts;
  if (!firstStart) {
    return null;
  }
  const { west, south, east, north } = calculateBounds(
    starts.filter(start => measureDistance(firstStart, start) <= REGION_RADIUS_M),
  );
  return {
    bounds: {
      west: west - REGION_MARGIN_DEG,
      south: south - REGION_MARGIN_DEG,
      east: east + REGION_MARGIN_DEG,
      north: north + REGION_MARGIN_DEG,
    },
    padding: 0,
  };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}
