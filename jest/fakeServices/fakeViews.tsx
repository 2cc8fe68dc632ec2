import { Pressable, View } from 'react-native';

import type { WebViewProps } from '../../src/services/device';
import type { MapViewProps } from '../../src/services/map';

/** Renders markers as buttons. `fireEvent` reaches the callbacks: `press` and `cameraSettle`. */
export function FakeMapView({
  markers = [],
  movingMarker,
  accessibilityLabel,
  testID,
}: MapViewProps) {
  return (
    <View testID={testID ?? 'map'} accessibilityLabel={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID={marker.testID}
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
      {movingMarker && <View testID={movingMarker.testID}>{movingMarker.content}</View>}
    </View>
  );
}

/** `fireEvent` reaches the callbacks: `redirect`, `loadEnd` and `error`. */
export function FakeWebView({ url, testID }: WebViewProps) {
  return <View testID={testID ?? 'web-view'} accessibilityValue={{ text: url }} />;
}
