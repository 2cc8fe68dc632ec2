import type { Coordinate } from './map';

/** After `denied` the system may ask again; after `blocked` only its settings can grant access. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationFix extends Coordinate {
  accuracyM: number;
}

export interface Geolocation {
  /** Checks the permission without asking for it. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has not decided yet. */
  requestPermission(): Promise<LocationPermission>;
  /** Needs the permission. Resolves with null when no fix arrives before the timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Needs the permission. `listener` gets null when there is no fix. Returns the stop function. */
  watchFix(listener: (fix: LocationFix | null) => void): () => void;
}
