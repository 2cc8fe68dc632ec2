import type { MapStyleElement } from 'react-native-maps';

/** Shop and transit icons would compete with the hazard pins. */
const HIDDEN_FEATURES: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

export const LIGHT_MAP_STYLE = [
  ...HIDDEN_FEATURES,
  createColorRule('road', 'geometry.fill', '#FFFFFF'),
  createColorRule('road', 'geometry.stroke', '#D3D6CE'),
  createColorRule('water', 'geometry', '#B4D6EA'),
];

export const DARK_MAP_STYLE = [
  ...HIDDEN_FEATURES,
  createColorRule('all', 'geometry', '#242C31'),
  createColorRule('all', 'labels.text.fill', '#C9D1D6'),
  createColorRule('all', 'labels.text.stroke', '#161B1F'),
  createColorRule('landscape.natural.landcover', 'geometry', '#1F322B'),
  createColorRule('poi.park', 'geometry', '#1F322B'),
  createColorRule('road', 'geometry.fill', '#4A555E'),
  createColorRule('road', 'geometry.stroke', '#1B2125'),
  createColorRule('water', 'geometry', '#27465A'),
];
