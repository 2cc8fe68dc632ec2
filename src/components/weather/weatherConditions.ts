import type { WeatherSample } from '../../lib/api.gen';
import type { IconName } from '../common';

/** The smallest hourly amount that forecasts report. */
const MIN_WET_PRECIPITATION_MM = 0.1;
const FULL_TURN_DEG = 360;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface ConditionDefinition {
  name: string;
  /** WMO weather codes. */
  codes: readonly number[];
  icon: IconName;
  nightIcon?: IconName;
}

const SKY_CONDITIONS = [
  { name: 'clear', codes: [0], icon: 'weather-sunny', nightIcon: 'weather-night' },
  { name: 'mostlyClear', codes: [1], icon: 'weather-sunny', nightIcon: 'weather-night' },
  {
    name: 'partlyCloudy',
    codes: [2],
    icon: 'weather-partly-cloudy',
    nightIcon: 'weather-night-partly-cloudy',
  },
  { name: 'overcast', codes: [3], icon: 'weather-cloudy' },
] as const satisfies ConditionDefinition[];

/** In ascending order of significance to a rider. */
const CONDITIONS = [
  ...SKY_CONDITIONS,
  { name: 'fog', codes: [45, 48], icon: 'weather-fog' },
  { name: 'drizzle', codes: [51, 53, 55], icon: 'weather-rainy' },
  { name: 'showers', codes: [80, 81], icon: 'weather-partly-rainy', nightIcon: 'weather-rainy' },
  { name: 'rain', codes: [61, 63], icon: 'weather-rainy' },
  { name: 'heavyRain', codes: [65, 82], icon: 'weather-pouring' },
  { name: 'snow', codes: [71, 73, 77, 85], icon: 'weather-snowy' },
  { name: 'heavySnow', codes: [75, 86], icon: 'weather-snowy-heavy' },
  { name: 'freezingRain', codes: [56, 57, 66, 67], icon: 'weather-snowy-rainy' },
  { name: 'thunderstorm', codes: [95], icon: 'weather-lightning-rainy' },
  { name: 'hail', codes: [96, 99], icon: 'weather-hail' },
] as const satisfies ConditionDefinition[];

type Condition = ConditionDefinition & { name: (typeof CONDITIONS)[number]['name'] };

/** Returns -1 for a null or unknown `code`. */
function findConditionIndex(code: number | null | undefined): number {
  return CONDITIONS.findIndex(({ codes }) => codes.some(candidate => candidate === code));
}

/** Returns undefined for a null or unknown `code`. Its name is `weather:condition.NAME`. */
export function getCondition(code: number | null | undefined): Condition | undefined {
  return CONDITIONS[findConditionIndex(code)];
}

/** An unknown condition gets an icon that claims nothing about the sky. */
export function getConditionIconName(
  condition: Condition | undefined,
  isDaylight = true,
): IconName {
  if (!condition) {
    return 'cloud-question-outline';
  }
  return isDaylight ? condition.icon : (condition.nightIcon ?? condition.icon);
}

/** Returns the most significant fog or precipitation, or else the median cloud cover. */
export function selectRideCondition(samples: readonly WeatherSample[]): Condition | undefined {
  const indexes = samples
    .map(({ values }) => findConditionIndex(values?.code))
    .filter(index => index >= 0)
    .sort((first, second) => first - second);
  const maxIndex = indexes.at(-1) ?? -1;
  const medianIndex = indexes[Math.floor(indexes.length / 2)] ?? -1;
  return CONDITIONS[maxIndex >= SKY_CONDITIONS.length ? maxIndex : medianIndex];
}

export function isWet(precipitationMm: number): boolean {
  return precipitationMm >= MIN_WET_PRECIPITATION_MM;
}

/** `bearingDeg` is from 0 to 360. */
export function getCompassPoint(bearingDeg: number) {
  const index = Math.round((bearingDeg / FULL_TURN_DEG) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length]!;
}
