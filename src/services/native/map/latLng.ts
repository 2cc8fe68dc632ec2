import type { LatLng } from 'react-native-maps';

import type { Coordinate } from '../../map';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  'worklet';
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}
