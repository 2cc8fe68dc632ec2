import polyline from '@mapbox/polyline';

import {
  calculateMetresPerLongitudeDegree,
  measureDistance,
  METRES_PER_DEGREE,
} from '../src/geometry/track';
import type { Analysis, Hazard, Route, Segment } from '../src/lib/api.gen';
import type { Coordinate } from '../src/services';
import { buildAnalysisSummary, buildRouteSummary, NOW } from './builders';

const ORIGIN = { lat: 42.5, lon: 1.5 };
const LENGTH_M = 10_000;

/** Returns the coordinate at an offset from the start of the default route. */
export function buildCoordinate(northM: number, eastM = 0): Coordinate {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastM / calculateMetresPerLongitudeDegree(ORIGIN.lat),
  };
}

export function encodeTrack(segments: Coordinate[][]): Pick<Route, 'polylines' | 'stepLengthsDm'> {
  return {
    polylines: segments.map(points => polyline.encode(points.map(({ lat, lon }) => [lat, lon]))),
    stepLengthsDm: segments.flatMap(points =>
      points.map((point, index) =>
        Math.round(10 * measureDistance(points[index - 1] ?? point, point)),
      ),
    ),
  };
}

/** By default a tunnel from km 2 to km 2.4 of the default route. */
export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  const { startDistanceM = 2000, endDistanceM = startDistanceM + 400 } = overrides;
  return {
    id: 'hazard-1',
    type: 'tunnel',
    cause: 'tunnel',
    severity: 1,
    startDistanceM,
    endDistanceM,
    lengthM: endDistanceM - startDistanceM,
    startIdx: 0,
    endIdx: 0,
    ...buildCoordinate(startDistanceM),
    detail: 'Túnel de Sant Antoni',
    advice: 'Switch your lights on.',
    passAt: NOW,
    ...overrides,
  };
}

export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  const { startDistanceM = 0, endDistanceM = LENGTH_M } = overrides;
  return {
    startDistanceM,
    endDistanceM,
    lengthM: endDistanceM - startDistanceM,
    osmWayId: 1,
    fromIdx: 0,
    toIdx: 0,
    roadType: 'secondary',
    surface: 'asphalt',
    maxSpeedKmh: 60,
    roadLabel: 'CS-340',
    ...overrides,
  };
}

/** By default it has the default tunnel and a dangerous road from km 6 to km 8. */
export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  const {
    hazards = [
      buildHazard(),
      buildHazard({
        id: 'hazard-2',
        type: 'dangerous_road',
        cause: 'speed_limit',
        severity: 2,
        startDistanceM: 6000,
        endDistanceM: 8000,
        detail: 'CG-2, 80 km/h',
        advice: 'Ride in single file.',
      }),
    ],
  } = overrides;
  const buildSource = (attribution: string) => ({
    status: 'checked' as const,
    dataAt: NOW,
    attributions: [attribution],
  });
  return {
    ...buildAnalysisSummary({
      hazardCount: hazards.length,
      hazardTypes: [...new Set(hazards.map(({ type }) => type))],
    }),
    isCurrent: true,
    isPaceOutdated: false,
    hazards,
    notices: [],
    segments: [buildSegment()],
    sources: {
      roads: buildSource('© OpenStreetMap contributors'),
      incidents: buildSource('Sample incidents'),
      weather: buildSource('Sample weather'),
    },
    coveredRegions: ['Andorra'],
    roadTypeShares: [{ roadType: 'secondary', percent: 100 }],
    surfaceShares: [{ surface: 'asphalt', percent: 100 }],
    ...overrides,
  };
}

/** By default 10 km due north, from 1,000 m over a summit of 1,300 m at km 5. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  const points = Array.from({ length: 11 }, (_value, index) => buildCoordinate(index * 1000));
  return {
    ...buildRouteSummary({ distanceM: LENGTH_M, gainM: 300 }),
    ...encodeTrack([points]),
    durationS: 1620,
    profile: {
      distancesM: [0, 5000, LENGTH_M],
      elevationsM: [1000, 1300, 1100],
      elapsedS: [0, 900, 1620],
    },
    plannedStartAt: null,
    canUndoDetour: false,
    analysis: buildAnalysis(),
    ...overrides,
  };
}
