import polyline from '@mapbox/polyline';

import type { Route } from '../lib/api.gen';
import type { Coordinate, MapBounds } from '../services';
import { findIndexAtOrBefore, findInterval, interpolateValue } from './interpolation';
import type { Stretch } from './stretches';

export const METRES_PER_DEGREE = 111_195;

/** Parallel typed arrays, which Reanimated copies to the UI thread as blocks of memory. */
export interface Track {
  lats: Float64Array;
  lons: Float64Array;
  /** Along the track. The points on both sides of a gap have the same distance. */
  distancesM: Float64Array;
  /** The first point of each segment but the first. No line leads to it. */
  gapIndexes: number[];
  lengthM: number;
  bounds: MapBounds;
}

type EncodedTrack = Pick<Route, 'polylines' | 'stepLengthsDm'>;

/** A refetch keeps the identity of unchanged polylines, so all screens share one decoded track. */
const trackCache = new WeakMap<EncodedTrack['polylines'], Track>();

export function getTrack(route: EncodedTrack): Track {
  const track = trackCache.get(route.polylines) ?? decodeTrack(route);
  trackCache.set(route.polylines, track);
  return track;
}

export function decodeTrack({ polylines, stepLengthsDm }: EncodedTrack): Track {
  const lats = new Float64Array(stepLengthsDm.length);
  const lons = new Float64Array(stepLengthsDm.length);
  const distancesM = new Float64Array(stepLengthsDm.length);
  const gapIndexes: number[] = [];
  let index = 0;
  let distanceDm = 0;
  for (const encodedSegment of polylines) {
    if (index > 0) {
      gapIndexes.push(index);
    }
    polyline.decode(encodedSegment).forEach(point => {
      distanceDm += stepLengthsDm[index]!;
      lats[index] = point[0];
      lons[index] = point[1];
      distancesM[index] = distanceDm / 10;
      index += 1;
    });
  }
  const [south, north] = findRange(lats);
  const [west, east] = findRange(lons);
  const bounds = { west, south, east, north };
  return { lats, lons, distancesM, gapIndexes, lengthM: distanceDm / 10, bounds };
}

function findRange(values: Float64Array): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    min = value < min ? value : min;
    max = value > max ? value : max;
  }
  return [min, max];
}

export function getVertex({ lats, lons }: Track, index: number): Coordinate {
  return { lat: lats[index]!, lon: lons[index]! };
}

/** At a gap it returns the start of the next segment. `distanceM` is clamped to the track. */
export function getCoordinateAt({ lats, lons, distancesM }: Track, distanceM: number): Coordinate {
  'worklet';
  const { fromIndex, toIndex, fraction } = findInterval(distancesM, distanceM);
  return {
    lat: interpolateValue(lats[fromIndex]!, lats[toIndex]!, fraction),
    lon: interpolateValue(lons[fromIndex]!, lons[toIndex]!, fraction),
  };
}

/** Returns every point of a stretch, its interpolated ends included. Gaps are not marked. */
export function listCoordinates(track: Track, stretch: Stretch): Coordinate[] {
  const coordinates = [getCoordinateAt(track, stretch.startDistanceM)];
  const firstIndex = findIndexAtOrBefore(track.distancesM, stretch.startDistanceM) + 1;
  for (let index = firstIndex; track.distancesM[index]! < stretch.endDistanceM; index++) {
    coordinates.push(getVertex(track, index));
  }
  coordinates.push(getCoordinateAt(track, stretch.endDistanceM));
  return coordinates;
}

export function calculateMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A planar approximation, accurate over the extent of a ride. */
export function measureDistance(from: Coordinate, to: Coordinate): number {
  return Math.hypot(
    (to.lat - from.lat) * METRES_PER_DEGREE,
    (to.lon - from.lon) * calculateMetresPerLongitudeDegree((from.lat + to.lat) / 2),
  );
}
