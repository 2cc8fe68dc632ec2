import type { Route } from '../src/lib/api.gen';
import type { Coordinate } from '../src/services';
import {
  buildAnalysis,
  buildCoordinate,
  buildHazard,
  buildRoute,
  buildSegment,
  encodeTrack,
} from './routeBuilders';

const POINT_COUNT = 50_000;
const STEP_LENGTH_M = 3;
const LENGTH_M = (POINT_COUNT - 1) * STEP_LENGTH_M;
const LEG_POINT_COUNT = 120;
const HAIRPIN_POINT_COUNT = 16;
/** Of every 40 legs, the first 10 zigzag up a climb and the rest wind along a valley. */
const LEG_CYCLE = { total: 40, climbing: 10 };
const HAZARD_COUNT = 40;
const SEGMENT_COUNT = 1500;
const PROFILE_SAMPLE_COUNT = 2000;

/** Park-Miller. Returns numbers from 0 to 1. */
export function createRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A mountain ride of 150 km at the import limit of 50,000 points, and the apex of each hairpin. */
export function buildLongRoute(): { route: Route; hairpins: Coordinate[] } {
  const { points, hairpins } = traceRoad();
  const distancesM = listSteps(PROFILE_SAMPLE_COUNT, LENGTH_M / (PROFILE_SAMPLE_COUNT - 1));
  const hazards = listSteps(HAZARD_COUNT, LENGTH_M / HAZARD_COUNT).map((distanceM, index) =>
    buildHazard({
      id: `hazard-${index}`,
      startDistanceM: distanceM + 100,
      endDistanceM: distanceM + 120 + 40 * index,
      ...points[Math.round((distanceM + 100) / STEP_LENGTH_M)],
    }),
  );
  const segments = listSteps(SEGMENT_COUNT, 100).map((startDistanceM, index) =>
    buildSegment({
      startDistanceM,
      endDistanceM: startDistanceM + 100,
      maxSpeedKmh: index % 10 < 5 ? 50 : 90,
    }),
  );
  const route = buildRoute({
    ...encodeTrack([points]),
    distanceM: LENGTH_M,
    profile: {
      distancesM,
      elevationsM: distancesM.map(distanceM => 1500 + 600 * Math.sin(distanceM / 2300)),
      elapsedS: distancesM.map(distanceM => Math.round(distanceM / 7)),
    },
    analysis: buildAnalysis({ hazards, segments }),
  });
  return { route, hairpins };
}

function listSteps(count: number, stepM: number): number[] {
  return Array.from({ length: count }, (_value, index) => index * stepM);
}

function traceRoad() {
  const points: Coordinate[] = [];
  const hairpins: Coordinate[] = [];
  let [northM, eastM, heading] = [0, 0, 0];
  for (let index = 0; index < POINT_COUNT; index++) {
    const legIndex = Math.floor(index / LEG_POINT_COUNT);
    const indexInLeg = index % LEG_POINT_COUNT;
    const point = buildCoordinate(northM, eastM);
    points.push(point);
    if (legIndex % LEG_CYCLE.total >= LEG_CYCLE.climbing) {
      heading += Math.sin(index / 25) / 30 + (2.5 * Math.PI) / POINT_COUNT;
    } else if (indexInLeg < HAIRPIN_POINT_COUNT) {
      heading += ((legIndex % 2 === 0 ? 0.9 : -0.9) * Math.PI) / HAIRPIN_POINT_COUNT;
      if (indexInLeg === HAIRPIN_POINT_COUNT / 2) {
        hairpins.push(point);
      }
    }
    northM += STEP_LENGTH_M * Math.cos(heading);
    eastM += STEP_LENGTH_M * Math.sin(heading);
  }
  return { points, hairpins };
}
