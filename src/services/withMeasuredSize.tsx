import { useState, type ComponentType } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from './map';
import type { MapSize } from './mapCamera';

export interface MeasuredMapProps extends Omit<MapViewProps, 'style' | 'testID'> {
  size: MapSize;
}

/** Mounts a map implementation once its size, on which the initial camera depends, is known. */
export function withMeasuredSize(MeasuredMap: ComponentType<MeasuredMapProps>) {
  return function MapContainer({ style, testID, ...props }: MapViewProps) {
    const [size, setSize] = useState<MapSize | null>(null);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A hidden screen reports an empty layout, which must not move the camera.
      if (layout.width > 0 && layout.height > 0) {
        setSize(layout);
      }
    }

    return (
      <View
        style={[style, props.isInteractive === false && styles.nonInteractive]}
        testID={testID}
        onLayout={handleLayout}
      >
        {size && <MeasuredMap {...props} size={size} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
