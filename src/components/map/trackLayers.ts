import { mergeStretches, type ColoredStretch } from '../../geometry/stretches';
import type { Analysis, Segment, WeatherValues } from '../../lib/api.gen';
import {
  roadTypeColors,
  speedClassColors,
  surfaceColors,
  weatherClassColors,
} from '../../styles/layerColors';
import { isWet } from '../weather/weatherConditions';
import { listSampleSections } from '../weather/weatherSections';

export const PREMIUM_LAYERS = ['weather', 'speedLimit', 'surface', 'roadType'] as const;

export type PremiumLayer = (typeof PREMIUM_LAYERS)[number];

/** What colours the track. */
export type TrackLayer = 'hazards' | PremiumLayer;

export const MAX_CALM_SPEED_KMH = 30;
export const MAX_URBAN_SPEED_KMH = 50;
/** The limit from which a road is a hazard. */
export const MIN_FAST_SPEED_KMH = 80;
export const MIN_BREEZY_WIND_KMH = 25;

export function classifySpeedLimit(maxSpeedKmh: number | null): keyof typeof speedClassColors {
  if (maxSpeedKmh === null) {
    return 'unknown';
  }
  if (maxSpeedKmh <= MAX_CALM_SPEED_KMH) {
    return 'calm';
  }
  if (maxSpeedKmh <= MAX_URBAN_SPEED_KMH) {
    return 'urban';
  }
  return maxSpeedKmh < MIN_FAST_SPEED_KMH ? 'moderate' : 'fast';
}

/** Adverse weather is not classified here: the analysis reports it as hazards. */
function classifyWeather(values: WeatherValues | undefined): keyof typeof weatherClassColors {
  if (!values) {
    return 'unknown';
  }
  if (isWet(values.precipMm)) {
    return 'wet';
  }
  return values.windKmh >= MIN_BREEZY_WIND_KMH ? 'breezy' : 'dry';
}

const SEGMENT_COLOR_GETTERS = {
  speedLimit: (segment: Segment) => speedClassColors[classifySpeedLimit(segment.maxSpeedKmh)],
  surface: (segment: Segment) => surfaceColors[segment.surface],
  roadType: (segment: Segment) => roadTypeColors[segment.roadType],
};

export function listLayerStretches(analysis: Analysis, layer: PremiumLayer): ColoredStretch[] {
  if (layer === 'weather') {
    return listWeatherStretches(analysis);
  }
  const stretches = analysis.segments.map(segment => ({
    startDistanceM: segment.startDistanceM,
    endDistanceM: segment.endDistanceM,
    color: SEGMENT_COLOR_GETTERS[layer](segment),
  }));
  return mergeStretches(stretches, (previous, next) => previous.color === next.color);
}

/** In order of precedence: adverse stretches, the samples' sections, then the unknown rest. */
function listWeatherStretches({ hazards, notices, weather }: Analysis): ColoredStretch[] {
  const adverseStretches = [
    ...hazards.filter(({ type }) => type === 'weather'),
    ...notices.filter(({ kind }) => kind === 'thunderstorm'),
  ].map(({ startDistanceM, endDistanceM }) => ({
    startDistanceM,
    endDistanceM,
    color: weatherClassColors.adverse,
  }));
  const sections = listSampleSections(weather?.details?.samples ?? []).map(
    ({ sample, ...section }) => ({
      ...section,
      color: weatherClassColors[classifyWeather(sample.values)],
    }),
  );
  const rest = { startDistanceM: 0, endDistanceM: Infinity, color: weatherClassColors.unknown };
  return [...adverseStretches, ...sections, rest];
}
