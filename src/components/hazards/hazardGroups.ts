import type { Hazard, Route } from '../../lib/api.gen';
import { HAZARD_TYPES } from './hazardIcons';

const NO_HAZARDS: readonly Hazard[] = [];

/** The result keeps its identity between calls, also for a route without an analysis. */
export function getHazards({ analysis }: Pick<Route, 'analysis'>): readonly Hazard[] {
  return analysis?.hazards ?? NO_HAZARDS;
}

export function groupHazardsByType(hazards: readonly Hazard[]) {
  return HAZARD_TYPES.map(type => ({
    type,
    hazards: hazards.filter(hazard => hazard.type === type),
  })).filter(group => group.hazards.length > 0);
}

/** Returns the hazard after `currentId`, else the first. `hazards` must not be empty. */
export function getNextHazard(hazards: readonly Hazard[], currentId: string | undefined): Hazard {
  const currentIndex = hazards.findIndex(({ id }) => id === currentId);
  return hazards[(currentIndex + 1) % hazards.length]!;
}
