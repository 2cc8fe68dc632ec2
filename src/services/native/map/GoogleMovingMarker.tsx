import { View } from 'react-native';
import type MapView from 'react-native-maps';
import { Marker } from 'react-native-maps';
import Animated, {
  dispatchCommand,
  useAnimatedProps,
  useAnimatedReaction,
  type AnimatedRef,
} from 'react-native-reanimated';

import { CENTER_ANCHOR, MOVING_MARKER_Z_INDEX, type MapMovingMarker } from '../../map';
import { toLatLng } from './latLng';
import { useIsRedrawing } from './useIsRedrawing';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);
const HIDDEN_COORDINATE = { latitude: 0, longitude: 0 };

interface GoogleMovingMarkerProps {
  marker: MapMovingMarker;
  mapRef: AnimatedRef<MapView>;
  isDark: boolean;
}

/** Moves the marker, and the camera that follows it, on the UI thread. */
export function GoogleMovingMarker({ marker, mapRef, isDark }: GoogleMovingMarkerProps) {
  const { position, followZoom } = marker;
  const appearanceKey = `${marker.contentKey}:${isDark}`;
  const isRedrawing = useIsRedrawing(appearanceKey);

  const animatedProps = useAnimatedProps(() => {
    const coordinate = position.get();
    return coordinate
      ? { coordinate: toLatLng(coordinate), opacity: 1 }
      : { coordinate: HIDDEN_COORDINATE, opacity: 0 };
  });

  useAnimatedReaction(
    () => position.get(),
    coordinate => {
      if (coordinate && followZoom !== undefined) {
        // The native command behind `MapView.setCamera`, a method that a worklet cannot call.
        const camera = { center: toLatLng(coordinate), zoom: followZoom };
        dispatchCommand(mapRef, 'setCamera', [JSON.stringify(camera)]);
      }
    },
    [position, followZoom],
  );

  return (
    <AnimatedMarker
      coordinate={HIDDEN_COORDINATE}
      animatedProps={animatedProps}
      anchor={CENTER_ANCHOR}
      zIndex={MOVING_MARKER_Z_INDEX}
      tracksViewChanges={isRedrawing}
      tappable={false}
      testID={marker.testID}
    >
      <View key={appearanceKey} collapsable={false}>
        {marker.content}
      </View>
    </AnimatedMarker>
  );
}
