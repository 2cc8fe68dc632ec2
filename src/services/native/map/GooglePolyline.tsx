import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { CASING_EXTRA_WIDTH, type MapPolyline } from '../../map';
import { toLatLng } from './latLng';

const DASH_PATTERN = [8, 6];
/** iOS builds one span per dash, so a long line at street zoom would need tens of thousands. */
const MIN_DASH_METRES_PER_POINT = 4;

interface GooglePolylineProps extends Omit<MapPolyline, 'id'> {
  metresPerPoint: number;
}

export const GooglePolyline = memo(function GooglePolylineView({
  coordinates,
  color,
  width,
  casingColor,
  isDashed,
  zIndex = 0,
  onPress,
  metresPerPoint,
}: GooglePolylineProps) {
  const path = useMemo(() => coordinates.map(toLatLng), [coordinates]);

  return (
    <>
      {casingColor !== undefined && (
        <Polyline
          coordinates={path}
          strokeColor={casingColor}
          strokeWidth={width + CASING_EXTRA_WIDTH}
          zIndex={2 * zIndex}
        />
      )}
      <Polyline
        // The library never clears a dash pattern.
        key={isDashed ? 'dashed' : 'solid'}
        coordinates={path}
        strokeColor={color}
        strokeWidth={width}
        // With round caps, Android draws dots instead of dashes.
        lineCap={isDashed ? 'butt' : 'round'}
        lineDashPattern={isDashed ? scaleDashPattern(metresPerPoint) : undefined}
        zIndex={2 * zIndex + 1}
        tappable={onPress !== undefined}
        onPress={() => onPress?.()}
      />
    </>
  );
});

/** Google measures dashes in pixels on Android and in metres on iOS. */
function scaleDashPattern(metresPerPoint: number): number[] {
  const scale =
    Platform.OS === 'ios' ? Math.max(metresPerPoint, MIN_DASH_METRES_PER_POINT) : PixelRatio.get();
  return DASH_PATTERN.map(length => length * scale);
}
