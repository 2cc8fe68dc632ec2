import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { CENTER_ANCHOR, type MapMarker, type MapViewProps } from '../../map';
import { toLatLng } from './latLng';
import { useIsRedrawing } from './useIsRedrawing';

interface GoogleMarkerProps {
  marker: MapMarker;
  isDark: boolean;
  onMapPress: MapViewProps['onPress'];
}

export function GoogleMarker({ marker, isDark, onMapPress }: GoogleMarkerProps) {
  const { coordinate, onPress } = marker;
  const appearanceKey = `${marker.contentKey}:${isDark}`;
  const isRedrawing = useIsRedrawing(appearanceKey);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(coordinate)}
      anchor={marker.anchor ?? CENTER_ANCHOR}
      zIndex={marker.zIndex ?? 0}
      tracksViewChanges={isRedrawing}
      tappable={onPress !== undefined}
      // Android ignores `tappable`: every marker consumes its taps.
      onPress={() => (onPress ? onPress() : onMapPress?.(coordinate))}
      accessibilityLabel={marker.accessibilityLabel}
      testID={marker.testID}
    >
      <View key={appearanceKey} collapsable={false}>
        {marker.content}
      </View>
    </Marker>
  );
}
