import Supercluster from 'supercluster';

import { sortBySeverity } from '../../geometry/stretches';
import type { Hazard } from '../../lib/api.gen';

const GROUP_RADIUS_POINTS = 32;
const TILE_SIZE_POINTS = 256;
/** Pins that still overlap here are at one location, such as a tunnel that is ridden twice. */
const MAX_SEPARATION_ZOOM = 18;

export interface PinGroup {
  /** The most severe first. The pin sits on it rather than on a centroid off the track. */
  hazards: Hazard[];
  /** The zoom at which the group splits; null for one hazard, or several at one location. */
  separationZoom: number | null;
}

/** Returns a function that lists the pins to draw at a zoom. */
export function createPinIndex(hazards: readonly Hazard[]): (zoom: number) => PinGroup[] {
  const index = new Supercluster<{ hazard: Hazard }, object>({
    radius: GROUP_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_SEPARATION_ZOOM,
  }).load(
    hazards.map(hazard => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [hazard.lon, hazard.lat] },
      properties: { hazard },
    })),
  );

  return zoom =>
    index
      .getClusters([-180, -90, 180, 90], Math.min(zoom, MAX_SEPARATION_ZOOM))
      .map(({ properties }) => {
        if (!('cluster_id' in properties)) {
          return { hazards: [properties.hazard], separationZoom: null };
        }
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        const separationZoom = index.getClusterExpansionZoom(properties.cluster_id);
        return {
          hazards: sortBySeverity(leaves.map(leaf => leaf.properties.hazard)),
          separationZoom: separationZoom > MAX_SEPARATION_ZOOM ? null : separationZoom,
        };
      });
}
