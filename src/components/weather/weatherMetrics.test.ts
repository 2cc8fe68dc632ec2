import { buildWeatherSample, buildWeatherValues } from '../../../jest/weatherBuilders';
import { createQuantityFormatter } from '../../i18n/quantities';
import { buildMetricSeries } from './weatherMetrics';

function buildSeries(metric, valueOverrides, units = 'metric') {
  const samples = valueOverrides.map(overrides =>
    buildWeatherSample({ values: overrides && buildWeatherValues(overrides) }),
  );
  return buildMetricSeries(samples, metric, createQuantityFormatter('en', units));
}

test('an unavailable value is null, not zero', () => {
  expect(buildSeries('wind', [{ gustKmh: null }, undefined])).toMatchObject({
    primary: [14, null],
    secondary: [null, null],
  });
});

test("converts temperatures to the rider's units", () => {
  const actual = buildSeries('temperature', [{ tempC: 10, feelsLikeC: -5 }], 'imperial');

  expect(actual).toMatchObject({ primary: [50], secondary: [23] });
});

test('the temperature axis includes a feels-like value below zero', () => {
  expect(buildSeries('temperature', [{ tempC: 9, feelsLikeC: -4 }]).domain).toEqual([-5, 10]);
});

test('drizzle does not fill the rain axis', () => {
  expect(buildSeries('rain', [{ precipMm: 0.1 }]).domain).toEqual([0, 2]);
});

test('draws a rain probability of 50% at half the axis', () => {
  const actual = buildSeries('rain', [{ precipMm: 6, precipProbabilityPercent: 50 }]);

  expect(actual).toMatchObject({ domain: [0, 6], secondary: [3] });
});
