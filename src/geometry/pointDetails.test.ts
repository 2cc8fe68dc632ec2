import { buildAnalysis, buildHazard, buildRoute, buildSegment } from '../../jest/routeBuilders';
import { describePoint } from './pointDetails';

const describeWith = (analysis, distanceM) =>
  describePoint(buildRoute({ analysis: buildAnalysis(analysis) }), distanceM);

test('interpolates the elevation, gradient and pass time', () => {
  expect(describePoint(buildRoute(), 2500)).toMatchObject({
    elevationM: 1150,
    gradientPercent: 6,
    passAt: new Date('2027-05-06T10:07:30Z'),
  });
});

test('the gradient at the finish is that of the last descent', () => {
  expect(describePoint(buildRoute(), 10_000).gradientPercent).toBe(-4);
});

test('an absent elevation is unknown rather than 0', () => {
  const profile = { distancesM: [0, 10_000], elevationsM: [null, null], elapsedS: [0, 1440] };

  expect(describePoint(buildRoute({ profile }), 2500)).toMatchObject({
    elevationM: null,
    gradientPercent: null,
  });
});

test('a saved copy has a riding time but no pass time', () => {
  expect(describeWith({ weatherFor: null }, 5000)).toMatchObject({ elapsedS: 900, passAt: null });
});

test('an unmatched stretch has no road', () => {
  expect(describeWith({ segments: [buildSegment({ osmWayId: null })] }, 100).road).toBeNull();
});

test.each([
  [1980, 1],
  [2100, 0],
])('at %d m, a hazard without length at km 2 is listed %d times', (distanceM, expected) => {
  const hazards = [buildHazard({ startDistanceM: 2000, endDistanceM: 2000 })];

  expect(describeWith({ hazards }, distanceM).hazards).toHaveLength(expected);
});
