import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type {
  Hazard,
  Notice,
  RouteWeather,
  WeatherDetails,
  WeatherSample,
  WeatherValues,
} from '../../lib/api.gen';
import { getCompassPoint, getCondition, isWet } from './weatherConditions';
import type { Metric } from './weatherMetrics';

/** From this many days ahead, a weekday's name would be ambiguous. */
const DAYS_PER_WEEK = 7;

export function useWeatherTexts() {
  const { t } = useTranslation(['weather', 'score']);
  const formatter = useFormatter();
  const { formatTemperature, formatPrecipitation, formatPercent, formatSpeed } = formatter;

  /** `Today, 08:00`, `Sat 08:00` within the coming week, else `6 May, 08:00`. */
  function formatStart(startAt: string): string {
    const dayOffset = dayjs(startAt).startOf('day').diff(dayjs().startOf('day'), 'day');
    return dayOffset > 0 && dayOffset < DAYS_PER_WEEK
      ? capitalizeText(formatter.formatWeekdayTime(startAt))
      : formatter.formatDayTime(startAt);
  }

  function formatRideTimes({ startAt, finishAt }: RouteWeather): string {
    return `${formatStart(startAt)} – ${formatter.formatPassTime(finishAt, startAt)}`;
  }

  function formatWindDirection({ windFromDeg }: WeatherValues): string | undefined {
    return windFromDeg === null ? undefined : t(`compass.${getCompassPoint(windFromDeg)}`);
  }

  function describeWarning({ detail, startDistanceM }: Hazard | Notice): string {
    const position = formatter.formatPosition(startDistanceM);
    return startDistanceM > 0
      ? t('warning.fromPosition', { detail, position })
      : t('warning.fromStart', { detail });
  }

  function formatTemperatureRange({ minTempC, maxTempC }: WeatherDetails): string {
    const max = formatTemperature(maxTempC);
    const min = formatter.formatNumber(formatter.convertTemperature(minTempC));
    return formatTemperature(minTempC) === max ? max : t('summary.range', { min, max });
  }

  /** `7 to 15 °C, dry`. A ride is called dry only when all of it has a forecast. */
  function summarizeRide({ status, start, details }: RouteWeather): string {
    if (details) {
      const temperature = formatTemperatureRange(details);
      if (isWet(details.maxPrecipMm)) {
        return t('summary.wet', { temperature });
      }
      return status === 'checked' ? t('summary.dry', { temperature }) : temperature;
    }
    if (start.values) {
      const temperature = formatTemperature(start.values.tempC);
      return t(isWet(start.values.precipMm) ? 'summary.wetStart' : 'summary.dryStart', {
        temperature,
      });
    }
    return t('score:unchecked.weather');
  }

  function summarizeMetric(metric: Metric, details: WeatherDetails): string {
    switch (metric) {
      case 'temperature':
        return `${t('metric.temperature.primary')}: ${formatTemperatureRange(details)}`;
      case 'rain':
        return t('summary.maxRain', { amount: formatPrecipitation(details.maxPrecipMm) });
      case 'wind':
        return t('summary.maxWind', { speed: formatSpeed(details.maxWindKmh) });
    }
  }

  function getConditionName(code: number | null | undefined): string | undefined {
    const condition = getCondition(code);
    return condition && t(`condition.${condition.name}`);
  }

  /** Every known value of `sample` in words. */
  function describeSample({ values, windRelation }: WeatherSample): string {
    if (!values) {
      return t('score:unchecked.weather');
    }
    const { feelsLikeC, precipProbabilityPercent, windFromDeg, gustKmh } = values;
    return [
      getConditionName(values.code),
      formatTemperature(values.tempC),
      feelsLikeC !== null && t('sample.feelsLike', { temperature: formatTemperature(feelsLikeC) }),
      t('sample.rain', { amount: formatPrecipitation(values.precipMm) }),
      precipProbabilityPercent !== null &&
        t('sample.probability', { percent: formatPercent(precipProbabilityPercent) }),
      t(`sample.wind.${windRelation ?? 'unknown'}`, { speed: formatSpeed(values.windKmh) }),
      windFromDeg !== null && t('sample.direction', { point: formatWindDirection(values) }),
      gustKmh !== null && t('sample.gusts', { speed: formatSpeed(gustKmh) }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return {
    formatStart,
    formatRideTimes,
    formatWindDirection,
    describeWarning,
    summarizeRide,
    summarizeMetric,
    getConditionName,
    describeSample,
  };
}

/** Spanish and Catalan weekdays are lower case, except at the start of a label. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
