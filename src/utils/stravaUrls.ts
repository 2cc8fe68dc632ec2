import type { StravaGrant } from '../lib/api.gen';

/** The query is restricted to ASCII escapes, because `URLSearchParams` throws on a broken one. */
const CALLBACK_PATTERN = /^voral:\/\/strava\/?\?((?:[^%#]|%[0-7][\da-f])*)(?:#|$)/i;
const GOOGLE_SIGN_IN_PREFIX = 'https://accounts.google.com/';

export type StravaCallback =
  { outcome: 'granted'; grant: StravaGrant } | { outcome: 'denied' | 'failed' };

export function isStravaCallback(url: string): boolean {
  return CALLBACK_PATTERN.test(url);
}

export function parseStravaCallback(url: string): StravaCallback {
  const query = new URLSearchParams(CALLBACK_PATTERN.exec(url)?.[1] ?? '');
  const code = query.get('code');
  const state = query.get('state');
  if (code && state) {
    return { outcome: 'granted', grant: { code, state, scope: query.get('scope') ?? undefined } };
  }
  return { outcome: query.get('error') === 'access_denied' ? 'denied' : 'failed' };
}

/** Google refuses to sign anyone in inside a web view. */
export function isGoogleSignIn(url: string): boolean {
  return url.startsWith(GOOGLE_SIGN_IN_PREFIX);
}
