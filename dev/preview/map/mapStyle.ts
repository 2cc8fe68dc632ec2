import type { Feature } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { CASING_EXTRA_WIDTH, type MapBase, type MapPolyline } from '../../../src/services/map';
import { BASE_SOURCES, createBaseLayers } from './baseLayers';
import { DARK_PALETTE, LIGHT_PALETTE, SATELLITE_PALETTE } from './palettes';

export const POLYLINE_LAYER: LayerSpecification = {
  id: 'polylines',
  type: 'line',
  source: 'polylines',
  layout: {
    'line-cap': ['case', ['get', 'isDashed'], 'butt', 'round'],
    'line-join': 'round',
    'line-sort-key': ['get', 'sortKey'],
  },
  paint: {
    'line-color': ['get', 'color'],
    'line-width': ['get', 'width'],
    'line-dasharray': ['case', ['get', 'isDashed'], ['literal', [2, 1.5]], ['literal', [1, 0]]],
  },
};

export function createMapStyle(
  base: MapBase,
  isDark: boolean,
  polylines: readonly MapPolyline[],
): StyleSpecification {
  const themePalette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const palette = base === 'satellite' ? SATELLITE_PALETTE : themePalette;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...BASE_SOURCES,
      polylines: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: polylines.flatMap(createLineFeatures) },
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...(base === 'blank' ? [] : createBaseLayers(palette)),
      POLYLINE_LAYER,
    ],
  };
}

function createLineFeatures(polyline: MapPolyline): Feature[] {
  const { id, color, width, casingColor, isDashed = false, zIndex = 0 } = polyline;
  const coordinates = polyline.coordinates.map(({ lat, lon }) => [lon, lat]);
  const strokes = [{ id, color, width, isDashed, sortKey: 2 * zIndex + 1 }];
  if (casingColor !== undefined) {
    strokes.push({
      id,
      color: casingColor,
      width: width + CASING_EXTRA_WIDTH,
      isDashed: false,
      sortKey: 2 * zIndex,
    });
  }
  return strokes.map(properties => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties,
  }));
}
