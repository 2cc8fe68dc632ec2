import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

import type { CameraPosition } from '../../../src/services/mapCamera';

/** MapLibre's world is 512 points wide at zoom 0, twice as wide as Google's. */
const ZOOM_OFFSET = 1;

setWorkerUrl(workerUrl);

export function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    renderWorldCopies: false,
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('movestart', () => setMapState(map, 'busy'));
  map.on('render', () => setMapState(map, 'busy'));
  map.on('idle', () => {
    // Lines are drawn on a canvas, so tests read their presence from this attribute.
    container.dataset.hasPolylines = String(map.querySourceFeatures('polylines').length > 0);
    setMapState(map, 'idle');
  });
  // As on a phone, tiles that fail to load only leave the base blank.
  map.on('error', ({ error }) => console.warn(error.message));
  return map;
}

/** Tests wait for `[data-map-state="idle"]`. */
export function setMapState(map: MapLibreMap, state: 'busy' | 'idle'): void {
  map.getContainer().dataset.mapState = state;
}

export function toCameraOptions({ center, zoom }: CameraPosition) {
  return { center, zoom: zoom - ZOOM_OFFSET };
}

export function getCameraPosition(map: MapLibreMap): CameraPosition {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: lng }, zoom: map.getZoom() + ZOOM_OFFSET };
}
