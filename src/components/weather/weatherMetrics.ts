import { scaleLinear } from 'd3-scale';

import type { createQuantityFormatter } from '../../i18n/quantities';
import type { HazardCause, WeatherSample, WeatherValues } from '../../lib/api.gen';

export const METRICS = ['temperature', 'rain', 'wind'] as const;

export type Metric = (typeof METRICS)[number];

/** The hazard causes that each metric shows. */
export const METRIC_CAUSES: Record<Metric, readonly HazardCause[]> = {
  temperature: ['heat', 'cold', 'ice'],
  rain: ['rain', 'ice'],
  wind: ['wind'],
};

// The smallest ranges of the axes, so that mild weather looks mild.
const MIN_TEMPERATURE_SPAN_C = 8;
const MIN_PRECIPITATION_SPAN_MM = 2;
const MIN_WIND_SPAN_KMH = 40;
const TICK_COUNT = 3;

type UnitConverter = Pick<
  ReturnType<typeof createQuantityFormatter>,
  'units' | 'convertTemperature'
>;

/** In the rider's units, with one entry per sample. Null stands for an unavailable value. */
export interface MetricSeries {
  primary: (number | null)[];
  /** Feels-like or gusts; for rain its probability, as that share of the axis. */
  secondary: (number | null)[];
  domain: number[];
  ticks: number[];
}

/** At least one of `samples` must have values. */
export function buildMetricSeries(
  samples: readonly WeatherSample[],
  metric: Metric,
  { units, convertTemperature }: UnitConverter,
): MetricSeries {
  function listValues(field: keyof WeatherValues, convert: (value: number) => number) {
    return samples.map(({ values }) => {
      const value = values?.[field] ?? null;
      return value === null ? null : convert(value);
    });
  }

  switch (metric) {
    case 'temperature': {
      const primary = listValues('tempC', convertTemperature);
      const secondary = listValues('feelsLikeC', convertTemperature);
      const minSpan = convertTemperature(MIN_TEMPERATURE_SPAN_C) - convertTemperature(0);
      return { primary, secondary, ...createAxis([...primary, ...secondary], minSpan) };
    }
    case 'wind': {
      const convertSpeed = (speedKmh: number) => speedKmh / units.speed.size;
      const primary = listValues('windKmh', convertSpeed);
      const secondary = listValues('gustKmh', convertSpeed);
      const axis = createAxis([0, ...primary, ...secondary], convertSpeed(MIN_WIND_SPAN_KMH));
      return { primary, secondary, ...axis };
    }
    case 'rain': {
      const convertAmount = (amountMm: number) => amountMm / units.precipitation.size;
      const primary = listValues('precipMm', convertAmount);
      const axis = createAxis([0, ...primary], convertAmount(MIN_PRECIPITATION_SPAN_MM));
      const axisMax = Math.max(...axis.domain);
      const secondary = listValues(
        'precipProbabilityPercent',
        percent => (axisMax * percent) / 100,
      );
      return { primary, secondary, ...axis };
    }
  }
}

function createAxis(values: readonly (number | null)[], minSpan: number) {
  const knownValues = values.filter(value => value !== null);
  const min = Math.min(...knownValues);
  const scale = scaleLinear([min, Math.max(min + minSpan, ...knownValues)], [0, 1]).nice(
    TICK_COUNT,
  );
  return { domain: scale.domain(), ticks: scale.ticks(TICK_COUNT) };
}
