import dayjs from 'dayjs';

import type {
  RouteWeather,
  StartDay,
  WeatherDetails,
  WeatherSample,
  WeatherValues,
} from '../src/lib/api.gen';
import { NOW } from './builders';
import { buildCoordinate } from './routeBuilders';

export function buildWeatherValues(overrides: Partial<WeatherValues> = {}): WeatherValues {
  return {
    tempC: 15,
    feelsLikeC: 13,
    precipMm: 0,
    precipProbabilityPercent: 5,
    windKmh: 14,
    gustKmh: 25,
    windFromDeg: 0,
    code: 2,
    ...overrides,
  };
}

export function buildWeatherSample(overrides: Partial<WeatherSample> = {}): WeatherSample {
  return {
    kind: 'interval',
    distanceM: 0,
    ...buildCoordinate(overrides.distanceM ?? 0),
    elevationM: 1000,
    headingDeg: 0,
    passAt: NOW,
    isDaylight: true,
    values: buildWeatherValues(),
    windRelation: 'head',
    ...overrides,
  };
}

/** By default a dry half hour on the default route, at 15 °C and at 7 °C on its summit. */
export function buildRouteWeather(
  overrides: Partial<RouteWeather> = {},
  detailOverrides: Partial<WeatherDetails> = {},
): RouteWeather {
  const { startAt = NOW } = overrides;
  const addMinutes = (minutes: number) => dayjs(startAt).add(minutes, 'minute').toISOString();
  const start = buildWeatherSample({ kind: 'start', passAt: startAt });
  const summit = buildWeatherSample({
    kind: 'summit',
    distanceM: 5000,
    elevationM: 1300,
    passAt: addMinutes(15),
    values: buildWeatherValues({ tempC: 7, feelsLikeC: 4 }),
  });
  const finish = buildWeatherSample({ kind: 'finish', distanceM: 10_000, passAt: addMinutes(30) });
  return {
    status: 'checked',
    startAt,
    finishAt: finish.passAt,
    sunriseAt: dayjs(startAt).hour(6).minute(42).toISOString(),
    sunsetAt: dayjs(startAt).hour(21).minute(1).toISOString(),
    start,
    attribution: 'Sample weather',
    details: {
      samples: [start, summit, finish],
      windSections: [{ startDistanceM: 0, endDistanceM: 10_000, relation: 'head' }],
      windShares: [
        { relation: 'head', percent: 70 },
        { relation: 'cross', percent: 20 },
        { relation: 'tail', percent: 10 },
      ],
      minTempC: 7,
      maxTempC: 15,
      maxPrecipMm: 0,
      maxWindKmh: 14,
      ...detailOverrides,
    },
    ...overrides,
  };
}

export function buildUncheckedWeather(): RouteWeather {
  const start = buildWeatherSample({ kind: 'start', values: undefined });
  return buildRouteWeather({ status: 'unchecked', start, details: undefined });
}

/** By default every hour of `date` is a good start, and 10:00 is suggested. */
export function buildStartDay(date: string, overrides: Partial<StartDay> = {}): StartDay {
  const midnight = dayjs(date);
  const hourCount = midnight.add(1, 'day').diff(midnight, 'hour');
  return {
    date,
    code: 0,
    starts: Array.from({ length: hourCount }, (_value, index) => ({
      startAt: midnight.add(index, 'hour').toISOString(),
      rating: 'good',
      discomfort: 0.1,
      hazardCount: 0,
      isDaylight: true,
    })),
    best: { startAt: midnight.hour(10).toISOString(), reason: 'least_wind', hazardCount: 0 },
    ...overrides,
  };
}
