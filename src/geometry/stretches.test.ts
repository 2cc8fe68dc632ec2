import { buildAnalysis, buildHazard, buildSegment } from '../../jest/routeBuilders';
import { listHazardStretches, listUncheckedStretches, partitionByStyle } from './stretches';

const COLORS = { tunnel: 'violet', weather: 'blue' };

function listPieces(analysis) {
  const hazardStretches = listHazardStretches(analysis?.hazards ?? [], COLORS);
  return partitionByStyle(10_000, hazardStretches, listUncheckedStretches(analysis)).map(
    ({ endDistanceM, color, isUnchecked }) => [endDistanceM, color, isUnchecked],
  );
}

test('the more severe of two overlapping hazards colours the track', () => {
  const hazards = [
    buildHazard({ type: 'weather', startDistanceM: 0, endDistanceM: 5000 }),
    buildHazard({ severity: 3, startDistanceM: 2000, endDistanceM: 3000 }),
  ];

  expect(listPieces(buildAnalysis({ hazards }))).toEqual([
    [2000, 'blue', false],
    [3000, 'violet', false],
    [5000, 'blue', false],
    [10_000, null, false],
  ]);
});

test('an unmatched stretch stays unchecked under a weather hazard', () => {
  const analysis = buildAnalysis({
    hazards: [buildHazard({ type: 'weather', startDistanceM: 7000, endDistanceM: 9000 })],
    segments: [
      buildSegment({ endDistanceM: 8000 }),
      buildSegment({ startDistanceM: 8000, osmWayId: null }),
    ],
  });

  expect(listPieces(analysis)).toEqual([
    [7000, null, false],
    [8000, 'blue', false],
    [9000, 'blue', true],
    [10_000, null, true],
  ]);
});

test('a route without an analysis is wholly unchecked', () => {
  expect(listPieces(undefined)).toEqual([[10_000, null, true]]);
});
