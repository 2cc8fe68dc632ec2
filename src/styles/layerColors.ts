import type { RoadType, Surface } from '../lib/api.gen';
import type { HexColor } from './theme';

// Mid-tones, which stand out as lines on light, dark and satellite maps.

const UNKNOWN_COLOR = '#9AA5AE';

export const roadTypeColors: Record<RoadType, HexColor> = {
  motorway: '#C81E4A',
  main: '#E8602C',
  secondary: '#14A38B',
  local: '#4C8FE0',
  cycleway: '#72B833',
  track: '#B9853F',
  path: '#9A72DB',
  unknown: UNKNOWN_COLOR,
};

export const surfaceColors: Record<Surface, HexColor> = {
  asphalt: '#14A38B',
  concrete: '#7D7BE0',
  paved: '#4C8FE0',
  cobbles: '#C56BCB',
  compacted: '#DDB23A',
  gravel: '#EE8A2F',
  dirt: '#B0703A',
  grass: '#72B833',
  sand: '#CDB282',
  mud: '#84603F',
  rock: '#C81E4A',
  unpaved: '#E0562B',
  unknown: UNKNOWN_COLOR,
};

export const speedClassColors = {
  calm: '#4C8FE0',
  urban: '#14A38B',
  moderate: '#DDA92A',
  fast: '#E0452B',
  unknown: UNKNOWN_COLOR,
} satisfies Record<string, HexColor>;

export const weatherClassColors = {
  dry: '#14A38B',
  breezy: '#DDA92A',
  wet: '#4C8FE0',
  adverse: '#E0452B',
  unknown: UNKNOWN_COLOR,
} satisfies Record<string, HexColor>;
