import type { TextStyle } from 'react-native';

import type { HazardType } from '../lib/api.gen';
import type { ScoreLevel } from '../utils/score';

export type HexColor = `#${string}`;

const lightColors = {
  background: '#FFFFFF',
  surface: '#F6F9F9',
  /** Sheets, and controls that float over a map. */
  raisedSurface: '#FFFFFF',
  selectedSurface: '#E2F9F6',
  selectedIndicator: '#C6F3EE',
  border: '#DFE6E7',
  skeleton: '#E6ECED',
  text: '#111827',
  textMuted: '#5B6670',
  primary: '#40E0D0',
  onPrimary: '#06302E',
  brandSurface: '#06302E',
  /** Text and icons on a hazard, score, brand or danger fill. */
  onFill: '#FFFFFF',
  link: '#00706F',
  track: '#008B8B',
  trackMuted: '#A5E1DB',
  unchecked: '#7C8892',
  danger: '#B4123A',
  dangerFill: '#B4123A',
  warning: '#8F5600',
  warningSurface: '#FDF4E1',
  star: '#D69A00',
  scrim: '#000000',
} satisfies Record<string, HexColor>;

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, HexColor> = {
  ...lightColors,
  background: '#101214',
  surface: '#1A1F23',
  raisedSurface: '#1A1F23',
  selectedSurface: '#12302F',
  selectedIndicator: '#17403E',
  border: '#2F373D',
  skeleton: '#283036',
  text: '#F9FAFB',
  textMuted: '#A9B2BA',
  link: '#40E0D0',
  track: '#40E0D0',
  trackMuted: '#215C58',
  unchecked: '#8C98A2',
  danger: '#FF8098',
  warning: '#F0B44C',
  warningSurface: '#30260F',
  star: '#F2C14E',
};

const hazardColors: Record<HazardType, HexColor> = {
  closure: '#B4123A',
  dangerous_road: '#D9451B',
  roadworks: '#B86E00',
  tunnel: '#6553D0',
  unpaved: '#8A5A2B',
  weather: '#1C74D4',
};

const scoreColors: Record<ScoreLevel, HexColor> = {
  1: '#B4123A',
  2: '#C2410C',
  3: '#A16207',
  4: '#4D7C0F',
  5: '#15803D',
  none: lightColors.textMuted,
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, HexColor>;
  /** Fills under `onFill`. */
  hazardColors: Record<HazardType, HexColor>;
  scoreColors: Record<ScoreLevel, HexColor>;
  /** For text and lines: a contrast of at least 4.5:1 on every surface. */
  hazardTextColors: Record<HazardType, HexColor>;
  scoreTextColors: Record<ScoreLevel, HexColor>;
  /** The `boxShadow` of whatever floats over a map or a list. */
  shadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  hazardColors,
  scoreColors,
  hazardTextColors: {
    ...hazardColors,
    dangerous_road: '#BC3711',
    roadworks: '#965900',
    weather: '#1563B8',
  },
  scoreTextColors: { ...scoreColors, 3: '#985C05', 4: '#47730C' },
  shadow: '0 3px 12px rgba(17, 24, 39, 0.18)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  hazardColors,
  scoreColors,
  hazardTextColors: {
    closure: '#FF8098',
    dangerous_road: '#FF8F6B',
    roadworks: '#F0B44C',
    tunnel: '#B0A5FF',
    unpaved: '#D4A877',
    weather: '#74B4FA',
  },
  scoreTextColors: {
    1: '#FF8098',
    2: '#FF9A66',
    3: '#F0B44C',
    4: '#A6D45C',
    5: '#5FD68B',
    none: darkColors.textMuted,
  },
  // A shadow alone does not show on a dark map, hence the outline.
  shadow: `0 0 0 1px ${darkColors.border}, 0 3px 12px rgba(0, 0, 0, 0.5)`,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 } as const;

export const radii = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  heading: 'Comfortaa-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  routeTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
