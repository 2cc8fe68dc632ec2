import { buildLongRoute, createRandom } from '../../jest/longRoute';
import { buildCoordinate, encodeTrack } from '../../jest/routeBuilders';
import { createRouteCamera } from '../components/map/cameras';
import { calculateMetresPerPoint, calculateViewport, resolveCamera } from '../services/mapCamera';
import { lightTheme } from '../styles/theme';
import { selectDetailWindow } from './detailWindow';
import { projectOntoTrack } from './passes';
import { refineVertices, selectOverviewVertices } from './simplify';
import { listHazardStretches, partitionByStyle } from './stretches';
import { decodeTrack, getCoordinateAt, getVertex, listCoordinates } from './track';
import { calculateVertexBudget, traceStretch } from './trackLines';

const MAP_SIZE = { width: 390, height: 340 };

function drawLines(track, hazards = [], detailWindow = null) {
  const hazardStretches = listHazardStretches(hazards, lightTheme.hazardColors);
  const stretches = partitionByStyle(track.lengthM, hazardStretches, []);
  const overview = selectOverviewVertices(track, calculateVertexBudget(track, stretches.length));
  const indexes = detailWindow ? refineVertices(track, overview, detailWindow) : overview;
  return stretches.flatMap(stretch => traceStretch(track, indexes, stretch));
}

function measureMaxOffset(lines, coordinates) {
  const drawnTrack = decodeTrack(encodeTrack(lines));
  return Math.max(...coordinates.map(point => projectOntoTrack(drawnTrack, point).offsetM));
}

describe('a route of 50,000 points', () => {
  const { route, hairpins } = buildLongRoute();
  const { hazards } = route.analysis;
  const track = decodeTrack(route);
  const openingViewport = calculateViewport(
    resolveCamera(createRouteCamera(track), MAP_SIZE),
    MAP_SIZE,
  );
  const lines = drawLines(track, hazards, selectDetailWindow(track, openingViewport, null));
  const createStreetViewport = distanceM =>
    calculateViewport({ center: getCoordinateAt(track, distanceM), zoom: 17 }, MAP_SIZE);

  test('opens with at most 2,000 vertices', () => {
    expect(lines.flat().length).toBeLessThanOrEqual(2000);
  });

  test('opens with each of its 110 hairpins within a point of the line', () => {
    expect(hairpins).toHaveLength(110);
    expect(
      measureMaxOffset(lines, hairpins) / calculateMetresPerPoint(openingViewport),
    ).toBeLessThan(1);
  });

  test('draws each hazard between its exact ends', () => {
    const expected = hazards.map(({ startDistanceM, endDistanceM }) => [
      getCoordinateAt(track, startDistanceM),
      getCoordinateAt(track, endDistanceM),
    ]);

    expect(lines.map(line => [line[0], line.at(-1)])).toEqual(expect.arrayContaining(expected));
  });

  test('stays within 2 m of its road at street zoom', () => {
    const detailWindow = selectDetailWindow(track, createStreetViewport(1500), null);
    const visiblePoints = listCoordinates(track, { startDistanceM: 1200, endDistanceM: 1800 });

    expect(measureMaxOffset(drawLines(track, hazards, detailWindow), visiblePoints)).toBeLessThan(
      2,
    );
  });

  test('is not drawn again after a short pan', () => {
    const detailWindow = selectDetailWindow(track, createStreetViewport(1500), null);

    expect(selectDetailWindow(track, createStreetViewport(1600), detailWindow)).toBe(detailWindow);
  });
});

test('200 laps of a circuit open with at most 2,000 vertices', () => {
  const points = Array.from({ length: 20_000 }, (_value, index) =>
    buildCoordinate(200 * Math.cos((index * Math.PI) / 50), 200 * Math.sin((index * Math.PI) / 50)),
  );

  expect(drawLines(decodeTrack(encodeTrack([points]))).flat().length).toBeLessThanOrEqual(2000);
});

test('an out-and-back keeps its turning point', () => {
  const track = decodeTrack(
    encodeTrack([[0, 500, 1000, 500, 200].map(northM => buildCoordinate(northM))]),
  );

  expect(selectOverviewVertices(track, 100)).toEqual([0, 2, 4]);
});

test('a gap is not drawn', () => {
  const track = decodeTrack(
    encodeTrack([
      [buildCoordinate(0), buildCoordinate(5000)],
      [buildCoordinate(25_000), buildCoordinate(30_000)],
    ]),
  );

  expect(drawLines(track).map(line => [line[0], line.at(-1)])).toEqual([
    [getVertex(track, 0), getVertex(track, 1)],
    [getVertex(track, 2), getVertex(track, 3)],
  ]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'random hazards and gaps leave the drawn length unchanged (seed %d)',
  seed => {
    const getRandom = createRandom(seed);
    const buildSegmentPoints = () =>
      Array.from({ length: 2 + Math.floor(getRandom() * 20) }, () =>
        buildCoordinate(getRandom() * 3000, getRandom() * 3000),
      );
    const track = decodeTrack(encodeTrack(Array.from({ length: 4 }, buildSegmentPoints)));
    const gapsM = track.gapIndexes.map(index => track.distancesM[index]);
    const hazards = [gapsM[0], gapsM[1] - 900, ...gapsM.map(gapM => gapM * getRandom())].map(
      startDistanceM => ({
        type: 'tunnel',
        severity: 1,
        startDistanceM,
        endDistanceM: startDistanceM + 900,
      }),
    );

    const drawnTrack = decodeTrack(encodeTrack(drawLines(track, hazards)));

    expect(drawnTrack.lengthM / track.lengthM).toBeCloseTo(1, 3);
  },
);
