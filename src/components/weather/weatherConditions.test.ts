import { buildWeatherSample, buildWeatherValues } from '../../../jest/weatherBuilders';
import {
  getCompassPoint,
  getCondition,
  getConditionIconName,
  selectRideCondition,
} from './weatherConditions';

test('names every code of the Open-Meteo protocol', () => {
  const codes = [
    0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86,
    95, 96, 99,
  ];

  expect(codes.filter(code => !getCondition(code))).toEqual([]);
});

test.each([
  [0, true, 'weather-sunny'],
  [0, false, 'weather-night'],
  [65, false, 'weather-pouring'],
  [42, true, 'cloud-question-outline'],
  [null, true, 'cloud-question-outline'],
])('code %s with isDaylight=%s has the icon %s', (code, isDaylight, expected) => {
  expect(getConditionIconName(getCondition(code), isDaylight)).toBe(expected);
});

test.each([
  [[0, 0, 95, 61, 0], 'thunderstorm'],
  [[0, 3, 0], 'clear'],
  [[null, 2], 'partlyCloudy'],
  [[null], undefined],
])('a ride with the codes %j has the condition %s', (codes, expected) => {
  const samples = codes.map(code => buildWeatherSample({ values: buildWeatherValues({ code }) }));

  expect(selectRideCondition(samples)?.name).toBe(expected);
});

test.each([
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [350, 'n'],
])('the bearing %d is %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
