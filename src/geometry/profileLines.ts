import type { Profile } from '../lib/api.gen';
import { getElevationAt } from './profile';
import type { Stretch } from './stretches';

const MAX_CHART_VERTEX_COUNT = 500;
/** Keeps the shape of a profile that has more hazards than the limit allows. */
const MIN_BUCKET_COUNT = 50;

export interface ProfilePoint {
  distanceM: number;
  elevationM: number | null;
}

/** Gives each of `stretches`, which must not overlap, its exact ends and the points between them. */
export function traceProfile<Item extends Stretch>(profile: Profile, stretches: readonly Item[]) {
  const bucketCount = Math.max(MAX_CHART_VERTEX_COUNT / 2 - stretches.length, MIN_BUCKET_COUNT);
  const extremes = selectExtremes(profile, bucketCount);
  const getPointAt = (distanceM: number): ProfilePoint => ({
    distanceM,
    elevationM: getElevationAt(profile, distanceM),
  });
  return stretches.map(stretch => ({
    ...stretch,
    points: [
      getPointAt(stretch.startDistanceM),
      ...extremes.filter(
        ({ distanceM }) => distanceM > stretch.startDistanceM && distanceM < stretch.endDistanceM,
      ),
      getPointAt(stretch.endDistanceM),
    ],
  }));
}

/** Keeps the lowest and the highest sample of each bucket, so no summit or valley is flattened. */
function selectExtremes({ distancesM, elevationsM }: Profile, bucketCount: number): ProfilePoint[] {
  const bucketSize = Math.ceil(distancesM.length / bucketCount);
  const indexes = new Set<number>();
  for (let firstIndex = 0; firstIndex < distancesM.length; firstIndex += bucketSize) {
    const bucket = elevationsM.slice(firstIndex, firstIndex + bucketSize);
    const knownM = bucket.filter(elevationM => elevationM !== null);
    const minOffset = Math.max(bucket.indexOf(Math.min(...knownM)), 0);
    const maxOffset = Math.max(bucket.indexOf(Math.max(...knownM)), 0);
    indexes.add(firstIndex + Math.min(minOffset, maxOffset));
    indexes.add(firstIndex + Math.max(minOffset, maxOffset));
  }
  return Array.from(indexes, index => ({
    distanceM: distancesM[index]!,
    elevationM: elevationsM[index] ?? null,
  }));
}
