import type { ExpressionSpecification, LayerSpecification, SourceSpecification } from 'maplibre-gl';

import { API_PREFIX } from '../addresses.mts';
import type { Palette } from './palettes';

const BASEMAP_URL = `${window.location.origin}${API_PREFIX}/dev/basemap`;

/** Served by server/dev/basemap. */
export const BASE_SOURCES: Record<string, SourceSpecification> = {
  features: { type: 'vector', tiles: [`${BASEMAP_URL}/features/{z}/{x}/{y}`], maxzoom: 14 },
  relief: { type: 'raster', tiles: [`${BASEMAP_URL}/relief/{z}/{x}/{y}`], maxzoom: 12 },
};

type Widths = [atZoom9: number, atZoom12: number, atZoom16: number];

const ROAD_WIDTHS_BY_CLASS: Record<string, Widths> = {
  street: [0.3, 1, 6],
  secondary: [0.9, 2, 9],
  primary: [1.6, 3, 12],
};

export function createBaseLayers(palette: Palette): LayerSpecification[] {
  const roads = Object.entries(ROAD_WIDTHS_BY_CLASS);
  return [
    createFillLayer('wood', palette.wood),
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      paint: { 'raster-opacity': palette.reliefOpacity, 'raster-fade-duration': 0 },
    },
    createFillLayer('lake', palette.water),
    createLineLayer('stream', palette.water, [0.3, 0.6, 1.5]),
    createLineLayer('river', palette.water, [0.8, 1.3, 5]),
    createLineLayer('trail', palette.trail, [0.3, 0.6, 2]),
    ...roads.map(([roadClass, [far, middle, near]]) => ({
      ...createLineLayer(roadClass, palette.roadCasing, [far * 1.5, middle * 1.5, near + 2]),
      id: `${roadClass}-casing`,
    })),
    ...roads.map(([roadClass, widths]) => createLineLayer(roadClass, palette.road, widths)),
    createLabelLayer('hamlet', 10, palette),
    createLabelLayer('pass', 10, palette),
    createLabelLayer('village', 10.5, palette),
    createLabelLayer('town', 12, palette),
  ];
}

function selectClass(featureClass: string) {
  return { id: featureClass, source: 'features', 'source-layer': featureClass };
}

function createFillLayer(featureClass: string, color: string): LayerSpecification {
  return { ...selectClass(featureClass), type: 'fill', paint: { 'fill-color': color } };
}

function createLineLayer(featureClass: string, color: string, widths: Widths): LayerSpecification {
  const [far, middle, near] = widths;
  const width: ExpressionSpecification = [
    'interpolate',
    ['exponential', 1.4],
    ['zoom'],
    9,
    far,
    12,
    middle,
    16,
    near,
  ];
  return {
    ...selectClass(featureClass),
    type: 'line',
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createLabelLayer(
  featureClass: string,
  size: number,
  palette: Palette,
): LayerSpecification {
  return {
    ...selectClass(featureClass),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter-SemiBold'],
      'text-size': size,
      'text-padding': 10,
      'text-anchor': 'top',
      'text-offset': [0, 0.5],
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.2,
    },
  };
}
