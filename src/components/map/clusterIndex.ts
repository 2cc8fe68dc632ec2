import Supercluster from 'supercluster';

import type { Coordinate, MapCamera } from '../../services';
import { calculateBounds } from '../../utils/polyline';

/** A pin's width with its count. */
const CLUSTER_RADIUS_POINTS = 38;
const TILE_SIZE_POINTS = 256;
/** Pins that still overlap here are at one location, such as a tunnel that is ridden twice. */
const MAX_SEPARATION_ZOOM = 18;

export interface Cluster<Item> {
  items: Item[];
  /** The zoom at which the cluster splits; null for one item, or several at one location. */
  separationZoom: number | null;
}

/** Returns a function that groups the items whose pins would overlap at a zoom. */
export function createClusterIndex<Item extends Coordinate>(
  items: readonly Item[],
): (zoom: number) => Cluster<Item>[] {
  const index = new Supercluster<{ item: Item }, object>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_SEPARATION_ZOOM,
  }).load(
    items.map(item => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      properties: { item },
    })),
  );

  return zoom =>
    index
      .getClusters([-180, -90, 180, 90], Math.min(zoom, MAX_SEPARATION_ZOOM))
      .map(({ properties }) => {
        if (!('cluster_id' in properties)) {
          return { items: [properties.item], separationZoom: null };
        }
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        const separationZoom = index.getClusterExpansionZoom(properties.cluster_id);
        return {
          items: leaves.map(leaf => leaf.properties.item),
          separationZoom: separationZoom > MAX_SEPARATION_ZOOM ? null : separationZoom,
        };
      });
}

/** Returns a camera in which the pins of a cluster are apart. */
export function createSeparationCamera(
  items: readonly Coordinate[],
  separationZoom: number,
): MapCamera {
  const { west, south, east, north } = calculateBounds(items);
  return { center: { lat: (south + north) / 2, lon: (west + east) / 2 }, zoom: separationZoom + 1 };
}
