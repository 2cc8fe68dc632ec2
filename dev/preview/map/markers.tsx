import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useAnimatedReaction } from 'react-native-reanimated';

import {
  CENTER_ANCHOR,
  MOVING_MARKER_Z_INDEX,
  type MapMarker,
  type MapMovingMarker,
} from '../../../src/services/map';
import { toCameraOptions } from './maplibre';

export function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { anchor = CENTER_ANCHOR, zIndex = 0, onPress } = marker;
  const { lat, lon } = marker.coordinate;
  const mapMarker = useMapMarker(zIndex);

  useLayoutEffect(() => {
    mapMarker.setLngLat({ lat, lon }).addTo(map);
  }, [map, mapMarker, lat, lon]);

  const Tag = onPress ? 'button' : 'div';
  const style = { translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` };
  return createPortal(
    <Tag
      style={style}
      aria-label={marker.accessibilityLabel}
      data-testid={marker.testID}
      onClick={() => onPress?.()}
    >
      {marker.content}
    </Tag>,
    mapMarker.getElement(),
  );
}

export function PreviewMovingMarker({
  map,
  marker,
}: {
  map: MapLibreMap;
  marker: MapMovingMarker;
}) {
  const { position, followZoom } = marker;
  const mapMarker = useMapMarker(MOVING_MARKER_Z_INDEX);

  useAnimatedReaction(
    () => position.get(),
    coordinate => {
      if (!coordinate) {
        mapMarker.remove();
        return;
      }
      mapMarker.setLngLat(coordinate);
      if (!mapMarker.getElement().isConnected) {
        mapMarker.addTo(map);
      }
      if (followZoom !== undefined) {
        map.jumpTo(toCameraOptions({ center: coordinate, zoom: followZoom }));
      }
    },
    [map, position, followZoom],
  );

  return createPortal(
    <div data-testid={marker.testID}>{marker.content}</div>,
    mapMarker.getElement(),
  );
}

/** Returns a marker that the caller positions and adds to the map. */
function useMapMarker(zIndex: number): Marker {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // MapLibre would otherwise announce the wrapper as a second button.
    element.role = 'none';
    element.ariaLabel = '';
    return new Marker({ element, anchor: 'top-left', subpixelPositioning: true });
  });

  useLayoutEffect(() => {
    marker.getElement().style.zIndex = String(zIndex);
  }, [marker, zIndex]);

  useLayoutEffect(() => {
    return () => {
      marker.remove();
    };
  }, [marker]);

  return marker;
}
