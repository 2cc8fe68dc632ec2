import type { MapBounds } from '../services';
import {
  calculateMetresPerLongitudeDegree,
  measureDistance,
  METRES_PER_DEGREE,
  type Track,
} from './track';

/** The overview's tolerance is the track's diagonal divided by this: about a third of a point. */
const OVERVIEW_RESOLUTION = 1500;
const MAX_DETAIL_VERTEX_COUNT = 4000;
/** Bounds the quadratic worst case of Douglas-Peucker, which laps of a circuit approach. */
const CHUNK_SIZE = 256;

/** The part of the map in which a zoomed-in track is drawn to within `toleranceM`. */
export interface DetailWindow {
  bounds: MapBounds;
  toleranceM: number;
}

interface RankedVertex {
  index: number;
  /** How far the line would deviate from the track without this vertex. */
  errorM: number;
}

/** Returns the ascending indexes of the at most `maxCount` points that best keep the shape. */
export function selectOverviewVertices(track: Track, maxCount: number): number[] {
  const toleranceM = calculateOverviewTolerance(track);
  const vertices = [0, ...track.gapIndexes].flatMap((firstIndex, segmentIndex) => {
    const lastIndex = (track.gapIndexes[segmentIndex] ?? track.lats.length) - 1;
    return rankVertices(track, firstIndex, lastIndex, toleranceM);
  });
  return selectTopRanked(vertices, maxCount);
}

export function calculateOverviewTolerance({ bounds }: Track): number {
  const southWest = { lat: bounds.south, lon: bounds.west };
  const northEast = { lat: bounds.north, lon: bounds.east };
  return measureDistance(southWest, northEast) / OVERVIEW_RESOLUTION;
}

/** Adds to `overviewIndexes` the points that the track needs inside `detailWindow`. */
export function refineVertices(
  track: Track,
  overviewIndexes: readonly number[],
  detailWindow: DetailWindow,
): number[] {
  const detailVertices = overviewIndexes.slice(1).flatMap((lastIndex, position) => {
    const firstIndex = overviewIndexes[position]!;
    return intersectsBounds(track, firstIndex, lastIndex, detailWindow.bounds)
      ? rankVertices(track, firstIndex, lastIndex, detailWindow.toleranceM).filter(
          ({ index }) => index !== firstIndex && index !== lastIndex,
        )
      : [];
  });
  const detailIndexes = selectTopRanked(detailVertices, MAX_DETAIL_VERTEX_COUNT);
  return [...overviewIndexes, ...detailIndexes].sort((first, second) => first - second);
}

function intersectsBounds(
  { lats, lons }: Track,
  firstIndex: number,
  lastIndex: number,
  { west, south, east, north }: MapBounds,
): boolean {
  const rangeLats = lats.subarray(firstIndex, lastIndex + 1);
  const rangeLons = lons.subarray(firstIndex, lastIndex + 1);
  return (
    rangeLats.some(lat => lat >= south) &&
    rangeLats.some(lat => lat <= north) &&
    rangeLons.some(lon => lon >= west) &&
    rangeLons.some(lon => lon <= east)
  );
}

function selectTopRanked(vertices: RankedVertex[], maxCount: number): number[] {
  return vertices
    .sort((first, second) => second.errorM - first.errorM)
    .slice(0, maxCount)
    .map(({ index }) => index)
    .sort((first, second) => first - second);
}

/** Douglas-Peucker. A vertex never outranks the one that split its range, so any top set is valid. */
function rankVertices(
  track: Track,
  firstIndex: number,
  lastIndex: number,
  toleranceM: number,
): RankedVertex[] {
  const candidates = listSpacedIndexes(track, firstIndex, lastIndex, toleranceM);
  const vertices = [{ index: lastIndex, errorM: Number.MAX_VALUE }];
  const ranges: { start: number; end: number; maxErrorM: number }[] = [];
  for (let start = 0; start < candidates.length - 1; start += CHUNK_SIZE) {
    const end = Math.min(start + CHUNK_SIZE, candidates.length - 1);
    vertices.push({ index: candidates[start]!, errorM: Number.MAX_VALUE });
    ranges.push({ start, end, maxErrorM: Number.MAX_VALUE });
  }
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const { position, offsetM } = findFarthestCandidate(track, candidates, range.start, range.end);
    if (offsetM > toleranceM) {
      const errorM = Math.min(offsetM, range.maxErrorM);
      vertices.push({ index: candidates[position]!, errorM });
      ranges.push(
        { start: range.start, end: position, maxErrorM: errorM },
        { start: position, end: range.end, maxErrorM: errorM },
      );
    }
  }
  return vertices;
}

/** Drops the points within `spacingM` of the previous kept one: most points of a dense recording. */
function listSpacedIndexes(
  { distancesM }: Track,
  firstIndex: number,
  lastIndex: number,
  spacingM: number,
): number[] {
  const indexes: number[] = [];
  let nextDistanceM = 0;
  for (let index = firstIndex; index < lastIndex; index++) {
    if (distancesM[index]! >= nextDistanceM) {
      indexes.push(index);
      nextDistanceM = distancesM[index]! + spacingM;
    }
  }
  indexes.push(lastIndex);
  return indexes;
}

/** Measures from the chord rather than from its infinite line, so the tip of a U-turn counts. */
function findFarthestCandidate(
  { lats, lons }: Track,
  candidates: readonly number[],
  start: number,
  end: number,
) {
  const startLat = lats[candidates[start]!]!;
  const startLon = lons[candidates[start]!]!;
  const scaleX = calculateMetresPerLongitudeDegree(startLat) / METRES_PER_DEGREE;
  const chordX = (lons[candidates[end]!]! - startLon) * scaleX;
  const chordY = lats[candidates[end]!]! - startLat;
  const squaredChordLength = chordX * chordX + chordY * chordY;

  let farthestPosition = start;
  let maxSquaredOffset = 0;
  // The projection is inlined: on Hermes a call per point would dominate this loop.
  for (let position = start + 1; position < end; position++) {
    const index = candidates[position]!;
    let x = (lons[index]! - startLon) * scaleX;
    let y = lats[index]! - startLat;
    const dotProduct = x * chordX + y * chordY;
    if (dotProduct > 0) {
      const fraction = dotProduct < squaredChordLength ? dotProduct / squaredChordLength : 1;
      x -= chordX * fraction;
      y -= chordY * fraction;
    }
    const squaredOffset = x * x + y * y;
    if (squaredOffset > maxSquaredOffset) {
      farthestPosition = position;
      maxSquaredOffset = squaredOffset;
    }
  }
  return { position: farthestPosition, offsetM: Math.sqrt(maxSquaredOffset) * METRES_PER_DEGREE };
}
