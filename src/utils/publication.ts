import type { RouteSummary } from '../lib/api.gen';

export type PublicationRefusal = 'strava' | 'hidden' | 'unanalysed';

/** Why the server would refuse to publish an own route; null when no reason is known. */
export function getPublicationRefusal(route: RouteSummary): PublicationRefusal | null {
  if (route.source === 'strava') {
    return 'strava';
  }
  if (route.publicCopy?.isHidden) {
    return 'hidden';
  }
  return route.analysisSummary ? null : 'unanalysed';
}
