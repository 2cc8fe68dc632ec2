import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapPolyline } from '../../../src/services';
import {
  calculateViewport,
  calculateVisibleArea,
  completeInsets,
} from '../../../src/services/mapCamera';
import { CAMERA_ANIMATION_MS, useMapCamera } from '../../../src/services/useMapCamera';
import { withMeasuredSize, type MeasuredMapProps } from '../../../src/services/withMeasuredSize';
import './map.css';
import { createMap, getCameraPosition, setMapState, toCameraOptions } from './maplibre';
import { createMapStyle, POLYLINE_LAYER } from './mapStyle';
import { PreviewMarker, PreviewMovingMarker } from './markers';

const PRESS_TOLERANCE = 10;
const NO_POLYLINES: MapPolyline[] = [];

export const PreviewMap = withMeasuredSize(MeasuredPreviewMap);

function MeasuredPreviewMap(props: MeasuredMapProps) {
  const { base = 'standard', isDark = false, isInteractive = true } = props;
  const { size, camera, polylines = NO_POLYLINES, markers, movingMarker } = props;
  const { top, right, bottom, left } = completeInsets(props.insets);
  const area = calculateVisibleArea(size, { top, right, bottom, left });
  const isFollowing = movingMarker?.followZoom !== undefined;

  const containerRef = useRef<HTMLDivElement>(null);
  const hasCamera = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  // Runs before the camera's effect, because it would interrupt an animation.
  useEffect(() => {
    map?.resize().setPadding({ top, right, bottom, left });
  }, [map, size.width, size.height, top, right, bottom, left]);

  const recordGesture = useMapCamera({
    camera,
    area: map && area,
    isFollowing,
    moveCamera(position, { isInitial }) {
      hasCamera.current = true;
      map?.easeTo({ ...toCameraOptions(position), duration: isInitial ? 0 : CAMERA_ANIMATION_MS });
    },
  });

  const handleMoveEnd = useEffectEvent((isGesture: boolean) => {
    if (isGesture) {
      recordGesture();
    }
    if (map && (hasCamera.current || isGesture) && !isFollowing) {
      props.onCameraSettle?.(calculateViewport(getCameraPosition(map), area), { isGesture });
    }
  });

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    if (event.originalEvent.target !== event.target.getCanvas()) {
      return;
    }
    const polyline = findPressedPolyline(event, polylines);
    if (polyline) {
      polyline.onPress?.();
    } else {
      props.onPress?.({ lat: event.lngLat.lat, lon: event.lngLat.lng });
    }
  });

  useEffect(() => {
    const createdMap = createMap(containerRef.current!);
    createdMap.once('style.load', () => setMap(createdMap));
    createdMap.on('moveend', event => handleMoveEnd(event.originalEvent !== undefined));
    createdMap.on('click', event => handleClick(event));
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    if (map) {
      setMapState(map, 'busy');
      map.setStyle(createMapStyle(base, isDark, polylines), { validate: false }).triggerRepaint();
    }
  }, [map, base, isDark, polylines]);

  useEffect(() => {
    const handlers = map ? [map.dragPan, map.scrollZoom, map.doubleClickZoom] : [];
    handlers.forEach(handler => (isFollowing ? handler.disable() : handler.enable()));
  }, [map, isFollowing]);

  return (
    <div
      className="preview-map"
      role="group"
      aria-label={props.accessibilityLabel}
      data-dark={isDark}
      data-interactive={isInteractive}
    >
      <div ref={containerRef} className="maplibregl-map" data-map-state="busy" />
      {base !== 'blank' && <small style={{ bottom, left }}>© OpenStreetMap</small>}
      {map && markers?.map(marker => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
      {map && movingMarker && <PreviewMovingMarker map={map} marker={movingMarker} />}
    </div>
  );
}

function findPressedPolyline({ target, point }: MapMouseEvent, polylines: readonly MapPolyline[]) {
  const features = target.queryRenderedFeatures(
    [
      [point.x - PRESS_TOLERANCE, point.y - PRESS_TOLERANCE],
      [point.x + PRESS_TOLERANCE, point.y + PRESS_TOLERANCE],
    ],
    { layers: [POLYLINE_LAYER.id] },
  );
  return features
    .map(feature => polylines.find(({ id }) => id === feature.properties.id))
    .find(polyline => polyline?.onPress);
}
