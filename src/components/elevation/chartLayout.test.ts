import { buildLongRoute } from '../../../jest/longRoute';
import { buildHazard, buildRoute } from '../../../jest/routeBuilders';
import { listHazardStretches } from '../../geometry/stretches';
import { lightTheme } from '../../styles/theme';
import { buildBands, convertDistanceToX, createPlot, layOutPins, listTicks } from './chartLayout';

describe('the profile of a route of 50,000 points', () => {
  const { profile, analysis } = buildLongRoute().route;
  const plot = createPlot(profile, 358, 96);
  const bands = buildBands(
    plot,
    profile,
    listHazardStretches(analysis.hazards, lightTheme.hazardColors),
    [],
  );
  const points = bands.flatMap(band => band.points);
  const hazardBands = bands.filter(({ color }) => color !== null);

  test('has at most 500 vertices', () => {
    expect(points.length).toBeLessThanOrEqual(500);
  });

  test('keeps each of its 11 summits', () => {
    const summitsM = profile.elevationsM.filter(
      (elevationM, index, all) => elevationM > all[index - 1] && elevationM > all[index + 1],
    );

    expect(summitsM).toHaveLength(11);
    expect(points.map(({ elevationM }) => elevationM)).toEqual(expect.arrayContaining(summitsM));
  });

  test('starts a band at the start of each hazard', () => {
    expect(hazardBands.map(band => band.points[0].distanceM)).toEqual(
      analysis.hazards.map(({ startDistanceM }) => startDistanceM),
    );
  });

  test('ends each band with its hazard, or 2.5 points after the start of a shorter one', () => {
    const getX = distanceM => convertDistanceToX(plot, distanceM);
    const expected = analysis.hazards.map(({ startDistanceM, endDistanceM }) =>
      expect.closeTo(Math.max(getX(endDistanceM), getX(startDistanceM) + 2.5)),
    );

    expect(hazardBands.map(band => getX(band.points.at(-1).distanceM))).toEqual(expected);
  });
});

test('a flat route is not stretched to the height of the chart', () => {
  const profile = { distancesM: [0, 5000], elevationsM: [100, 104], elapsedS: [0, 700] };

  expect(createPlot(profile, 358, 96).domain).toEqual({ minM: 82, maxM: 250 });
});

test('a hazard on a stretch without elevation is drawn as a flat bar', () => {
  const profile = {
    distancesM: [0, 1000, 1100, 3000],
    elevationsM: [100, 200, null, null],
    elapsedS: [0, 200, 220, 500],
  };
  const stretch = { startDistanceM: 2000, endDistanceM: 3000, color: 'red' };

  const bands = buildBands(createPlot(profile, 348, 96), profile, [stretch], []);

  expect(bands.at(-1)).toMatchObject({
    color: 'red',
    linePath: '',
    areaPath: 'M238,86L338,86L338,96L238,96Z',
  });
});

test('overlapping pins are grouped under the most severe hazard', () => {
  const { profile } = buildRoute();
  const hazards = [
    buildHazard({ id: 'mild', startDistanceM: 2000 }),
    buildHazard({ id: 'severe', startDistanceM: 2300, severity: 3 }),
    buildHazard({ id: 'distant', startDistanceM: 7000 }),
  ];

  const pins = layOutPins(createPlot(profile, 358, 96), profile, hazards);

  expect(pins.map(pin => pin.hazards.map(({ id }) => id))).toEqual([
    ['severe', 'mild'],
    ['distant'],
  ]);
});

test.each([
  ['its most severe hazard', undefined, 2300],
  ['its selected hazard', 'mild', 2000],
])('a grouped pin sits on %s', (_name, selectedHazardId, expectedDistanceM) => {
  const { profile } = buildRoute();
  const plot = createPlot(profile, 358, 96);
  const hazards = [buildHazard({ id: 'mild' }), buildHazard({ startDistanceM: 2300, severity: 3 })];

  const [pin] = layOutPins(plot, profile, hazards, selectedHazardId);

  expect(pin.x).toBe(convertDistanceToX(plot, expectedDistanceM));
});

test("ticks are round in the rider's unit", () => {
  const ticksM = listTicks(0, 44_700, 1609.344, 6);

  expect(ticksM.map(tickM => Math.round(tickM / 1609.344))).toEqual([0, 5, 10, 15, 20, 25]);
});
