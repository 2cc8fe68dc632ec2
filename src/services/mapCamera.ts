import type { Coordinate, MapCamera, MapInsets, MapViewport } from './map';

export interface MapSize {
  width: number;
  height: number;
}

export interface CameraPosition {
  center: Coordinate;
  zoom: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_M = 40_075_017;
/** Keeps some surroundings in view when the bounds are a single point. */
const MAX_FIT_ZOOM = 17;
const MIN_AREA_SIZE = 32;

export function completeInsets(insets?: Partial<MapInsets>): MapInsets {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  return { top, right, bottom, left };
}

/** Returns the size of the part of the map that `insets` leave uncovered. */
export function calculateVisibleArea(size: MapSize, insets: MapInsets): MapSize {
  return {
    width: Math.max(size.width - insets.left - insets.right, MIN_AREA_SIZE),
    height: Math.max(size.height - insets.top - insets.bottom, MIN_AREA_SIZE),
  };
}

export function resolveCamera(camera: MapCamera, area: MapSize): CameraPosition {
  if ('center' in camera) {
    return { center: camera.center, zoom: camera.zoom };
  }
  const { bounds, padding } = camera;
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const southEast = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  const worldSize = Math.min(
    Math.max(area.width - 2 * padding, MIN_AREA_SIZE) / Math.abs(southEast.x - northWest.x),
    Math.max(area.height - 2 * padding, MIN_AREA_SIZE) / Math.abs(southEast.y - northWest.y),
  );
  return {
    center: unprojectPoint((northWest.x + southEast.x) / 2, (northWest.y + southEast.y) / 2),
    zoom: Math.min(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MAX_FIT_ZOOM),
  };
}

export function calculateViewport({ center, zoom }: CameraPosition, area: MapSize): MapViewport {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const halfWidth = area.width / worldSize / 2;
  const halfHeight = area.height / worldSize / 2;
  const { x, y } = projectCoordinate(center);
  const northWest = unprojectPoint(Math.max(x - halfWidth, 0), y - halfHeight);
  const southEast = unprojectPoint(Math.min(x + halfWidth, 1), y + halfHeight);
  return {
    center,
    zoom,
    bounds: {
      west: northWest.lon,
      south: southEast.lat,
      east: southEast.lon,
      north: northWest.lat,
    },
  };
}

/** Returns the zoom at which `longitudeSpanDeg` fills `width` points. */
export function calculateZoom(longitudeSpanDeg: number, width: number): number {
  return Math.log2((360 * width) / (longitudeSpanDeg * WORLD_SIZE_AT_ZOOM_0));
}

export function calculateMetresPerPoint({ center, zoom }: CameraPosition): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180);
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

/** Web Mercator, scaled to the unit square with its origin in the north-west. */
function projectCoordinate({ lat, lon }: Coordinate): { x: number; y: number } {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectPoint(x: number, y: number): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}
