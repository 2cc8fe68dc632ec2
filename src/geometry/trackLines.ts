import type { Coordinate } from '../services';
import { findIndexAtOrBefore } from './interpolation';
import type { Stretch } from './stretches';
import { getCoordinateAt, getVertex, type Track } from './track';

const MAX_OVERVIEW_VERTEX_COUNT = 2000;
/** Keeps the shape of a track that has more style changes and gaps than the limit allows. */
const MIN_SHAPE_VERTEX_COUNT = 500;

/** Returns how many points can shape the overview, given that each line also draws its two ends. */
export function calculateVertexBudget(track: Track, stretchCount: number): number {
  const lineCount = stretchCount + track.gapIndexes.length;
  return Math.max(MAX_OVERVIEW_VERTEX_COUNT - 2 * lineCount, MIN_SHAPE_VERTEX_COUNT);
}

/**
 * Returns the lines that draw `stretch` through the points in `vertexIndexes`, which ascend. The
 * ends are exact, and each gap starts a new line.
 */
export function traceStretch(
  track: Track,
  vertexIndexes: readonly number[],
  { startDistanceM, endDistanceM }: Stretch,
): Coordinate[][] {
  const startIndex = findIndexAtOrBefore(track.distancesM, startDistanceM);
  const endIndex = findIndexAtOrBefore(track.distancesM, endDistanceM);
  const gapIndexes = track.gapIndexes.filter(index => index > startIndex && index <= endIndex);

  return [startIndex, ...gapIndexes].flatMap((firstIndex, lineIndex) => {
    if (lineIndex > 0 && track.distancesM[firstIndex]! >= endDistanceM) {
      return [];
    }
    const gapIndex = gapIndexes[lineIndex];
    const lastInnerIndex = gapIndex === undefined ? endIndex : gapIndex - 2;
    const innerIndexes = vertexIndexes.slice(
      findIndexAtOrBefore(vertexIndexes, firstIndex) + 1,
      findIndexAtOrBefore(vertexIndexes, lastInnerIndex) + 1,
    );
    const line = [
      lineIndex === 0 ? getCoordinateAt(track, startDistanceM) : getVertex(track, firstIndex),
      ...innerIndexes.map(index => getVertex(track, index)),
      gapIndex === undefined
        ? getCoordinateAt(track, endDistanceM)
        : getVertex(track, gapIndex - 1),
    ];
    return [line];
  });
}
