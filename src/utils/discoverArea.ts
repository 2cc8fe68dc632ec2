import { measureDistance } from '../geometry/track';
import type { RouteSummary } from '../lib/api.gen';
import type { DiscoverFilter } from '../lib/queryKeys';
import type { Coordinate, MapCamera } from '../services';
import { calculateViewport, type CameraPosition, type MapSize } from '../services/mapCamera';
import { calculateBounds, decodePolyline } from './polyline';

/** Shows about 20 km across a phone: the starts that a rider can cycle to. */
export const NEARBY_ZOOM = 11;

/** Routes that start this near each other belong in one overview. */
const REGION_RADIUS_M = 30_000;
const REGION_PADDING = 24;
/** About 100 m. A smaller movement of the map needs no new request. */
const COORDINATE_FRACTION_DIGITS = 3;

type SearchArea = Pick<DiscoverFilter, 'bbox' | 'near'>;

export function getRouteStart({ startLat, startLon }: RouteSummary): Coordinate {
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

/** Frames the first route and those that start in its region. Null without routes. */
export function createRegionCamera(routes: readonly RouteSummary[]): MapCamera | null {
  if (!routes[0]) {
    return null;
  }
  const firstStart = getRouteStart(routes[0]);
  const coordinates = routes
    .filter(route => measureDistance(firstStart, getRouteStart(route)) <= REGION_RADIUS_M)
    .flatMap(route => route.outlines.flatMap(decodePolyline));
  return { bounds: calculateBounds(coordinates), padding: REGION_PADDING };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}
