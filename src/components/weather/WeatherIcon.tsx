import type { RouteWeather, WeatherSample } from '../../lib/api.gen';
import type { ThemeColor } from '../../styles';
import { Icon } from '../common';
import { getCondition, getConditionIconName, selectRideCondition } from './weatherConditions';

interface IconStyle {
  size?: number;
  color?: ThemeColor;
}

export function WeatherIcon({ sample, ...iconStyle }: IconStyle & { sample: WeatherSample }) {
  const condition = getCondition(sample.values?.code);
  return <Icon name={getConditionIconName(condition, sample.isDaylight)} {...iconStyle} />;
}

/** Stands for a whole ride, or for its start when `weather` has no details. */
export function RideWeatherIcon({ weather, ...iconStyle }: IconStyle & { weather: RouteWeather }) {
  const samples = weather.details?.samples ?? [weather.start];
  const hasDaylight = samples.some(({ isDaylight }) => isDaylight);
  return (
    <Icon name={getConditionIconName(selectRideCondition(samples), hasDaylight)} {...iconStyle} />
  );
}
