import { buildCoordinate, buildRoute, encodeTrack } from '../../jest/routeBuilders';
import { decodeTrack, getCoordinateAt, getTrack, measureDistance } from './track';

const gappedTrack = decodeTrack(
  encodeTrack([
    [buildCoordinate(0), buildCoordinate(5000)],
    [buildCoordinate(25_000), buildCoordinate(30_000)],
  ]),
);

test('a gap adds no distance', () => {
  expect(gappedTrack.lengthM).toBe(10_000);
});

test.each([
  [-50, 0],
  [1250, 1250],
  [5000, 25_000],
  [6000, 26_000],
  [99_000, 30_000],
])('the position at %d m lies %d m north of the start', (distanceM, expectedNorthM) => {
  const actual = getCoordinateAt(gappedTrack, distanceM);

  expect(measureDistance(actual, buildCoordinate(expectedNorthM))).toBeLessThan(1);
});

test('a renamed route is not decoded again', () => {
  const route = buildRoute();

  expect(getTrack({ ...route, name: 'Renamed' })).toBe(getTrack(route));
});
