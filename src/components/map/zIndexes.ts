/** A hazard's pin adds its severity, from 1 to 3, to `hazard`. */
export const MARKER_Z_INDEXES = {
  trackEnd: 1,
  weather: 2,
  hazard: 2,
  selectedHazard: 6,
  location: 7,
} as const;

export const LINE_Z_INDEXES = {
  track: 0,
  coloredStretch: 1,
  detour: 2,
  selectedDetour: 3,
} as const;
