import polyline from '@mapbox/polyline';

import type { Coordinate, MapBounds } from '../services';

/** Decodes an encoded polyline of precision 5. */
export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

/** `coordinates` must not be empty. */
export function calculateBounds(coordinates: readonly Coordinate[]): MapBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
