import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type Details,
  type MapPressEvent,
  type MapType,
  type Region,
} from 'react-native-maps';
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { MapBase } from '../../map';
import {
  calculateMetresPerPoint,
  calculateViewport,
  calculateVisibleArea,
  calculateZoom,
  completeInsets,
  resolveCamera,
  type CameraPosition,
} from '../../mapCamera';
import { CAMERA_ANIMATION_MS, useMapCamera } from '../../useMapCamera';
import { withMeasuredSize, type MeasuredMapProps } from '../../withMeasuredSize';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './googleMapStyles';
import { GoogleMarker } from './GoogleMarker';
import { GoogleMovingMarker } from './GoogleMovingMarker';
import { GooglePolyline } from './GooglePolyline';
import { toCoordinate, toLatLng } from './latLng';

const MAP_TYPE_BY_BASE: Record<MapBase, MapType> = {
  standard: 'standard',
  satellite: 'satellite',
  blank: 'none',
};
/** The library also reports these presses to the map. */
const OVERLAY_PRESS_ACTIONS = ['marker-press', 'polyline-press'];

export const GoogleMap = withMeasuredSize(ThemedGoogleMap);

/** Android reads `userInterfaceStyle` only when it creates a map. */
function ThemedGoogleMap(props: MeasuredMapProps) {
  const themeKey = Platform.OS === 'android' && props.isDark ? 'dark' : 'default';
  return <MeasuredGoogleMap key={themeKey} {...props} />;
}

function MeasuredGoogleMap({
  size,
  camera,
  polylines = [],
  markers = [],
  movingMarker,
  insets,
  base = 'standard',
  isDark = false,
  isInteractive = true,
  onPress,
  onCameraSettle,
  accessibilityLabel,
}: MeasuredMapProps) {
  const padding = completeInsets(insets);
  const area = calculateVisibleArea(size, padding);
  const isFollowing = movingMarker?.followZoom !== undefined;

  const mapRef = useAnimatedRef<MapView>();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const [initialPosition] = useState(() => resolveCamera(camera, area));
  const [metresPerPoint, setMetresPerPoint] = useState(() => roundScale(initialPosition));

  const recordGesture = useMapCamera({
    camera,
    area: isReady ? area : null,
    isFollowing,
    moveCamera(position, { isInitial }) {
      if (isInitial || isMotionReduced) {
        mapRef.current?.setCamera(toGoogleCamera(position));
      } else {
        mapRef.current?.animateCamera(toGoogleCamera(position), { duration: CAMERA_ANIMATION_MS });
      }
      // Google reports nothing when the camera is already there.
      if (isInitial) {
        onCameraSettle?.(calculateViewport(position, area), { isGesture: false });
      }
    },
  });

  function handleRegionChangeComplete(region: Region, { isGesture = false }: Details) {
    // A map that is not laid out yet reports an empty region.
    if (!isReady || isFollowing || region.longitudeDelta <= 0) {
      return;
    }
    const zoom = calculateZoom(region.longitudeDelta, area.width);
    const position = { center: toCoordinate(region), zoom };
    if (isGesture) {
      recordGesture();
    }
    setMetresPerPoint(roundScale(position));
    onCameraSettle?.(calculateViewport(position, area), { isGesture });
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (!OVERLAY_PRESS_ACTIONS.includes(nativeEvent.action ?? '')) {
      onPress?.(toCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialCamera={toGoogleCamera(initialPosition)}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      mapType={MAP_TYPE_BY_BASE[base]}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive && !isFollowing}
      zoomEnabled={isInteractive && !isFollowing}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
    >
      {polylines.map(({ id, ...polyline }) => (
        <GooglePolyline key={id} {...polyline} metresPerPoint={metresPerPoint} />
      ))}
      {markers.map(marker => (
        <GoogleMarker
          // Android reads zIndex only when it creates a marker.
          key={`${marker.id}:${marker.zIndex}`}
          marker={marker}
          isDark={isDark}
          onMapPress={onPress}
        />
      ))}
      {movingMarker && <GoogleMovingMarker marker={movingMarker} mapRef={mapRef} isDark={isDark} />}
    </MapView>
  );
}

function toGoogleCamera({ center, zoom }: CameraPosition): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Whole metres per point, so that panning does not render the polylines again. */
function roundScale(position: CameraPosition): number {
  return Math.round(calculateMetresPerPoint(position));
}
