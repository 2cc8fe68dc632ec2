import type { StartRating, WindRelation } from '../lib/api.gen';
import type { HexColor } from './theme';

// Mid-tones, which serve as fills in both themes.

export const windRelationColors: Record<WindRelation, HexColor> = {
  head: '#D9451B',
  cross: '#DDA92A',
  tail: '#14A38B',
};

/** `mark` is the colour of an icon on `fill`. */
export const startRatingColors: Record<
  Exclude<StartRating, 'unavailable'>,
  { fill: HexColor; mark: HexColor }
> = {
  best: { fill: '#14A38B', mark: '#FFFFFF' },
  good: { fill: '#97D3A4', mark: '#06302E' },
  fair: { fill: '#E3B23C', mark: '#3D2C00' },
  poor: { fill: '#D9451B', mark: '#FFFFFF' },
};

export const metricColors = {
  temperature: '#E8762C',
  rain: '#4C8FE0',
  wind: '#7D7BE0',
} satisfies Record<string, HexColor>;
