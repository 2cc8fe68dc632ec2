import type { HexColor } from './theme';

/** Strava's brand rules fix this colour, in both themes. */
export const STRAVA_ORANGE: HexColor = '#FC5200';
