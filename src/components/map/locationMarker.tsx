import { i18n } from '../../i18n';
import type { Coordinate, MapMarker } from '../../services';
import { LocationDot } from './markerViews';
import { MARKER_Z_INDEXES } from './zIndexes';

export function createLocationMarker({ lat, lon }: Coordinate): MapMarker {
  return {
    id: 'location',
    coordinate: { lat, lon },
    content: <LocationDot />,
    contentKey: 'location',
    zIndex: MARKER_Z_INDEXES.location,
    accessibilityLabel: i18n.t('location.marker', { ns: 'explore' }),
    testID: 'location-marker',
  };
}
