import { useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { selectDetailWindow } from '../../geometry/detailWindow';
import type { DetailWindow } from '../../geometry/simplify';
import { listHazardStretches, type ColoredStretch } from '../../geometry/stretches';
import { getTrack } from '../../geometry/track';
import type { Hazard, Route } from '../../lib/api.gen';
import type { MapCamera, MapViewport, MapViewProps } from '../../services';
import { resolveCamera } from '../../services/mapCamera';
import { useMapBaseStore } from '../../stores/mapBase';
import { getHazards } from '../hazards/hazardGroups';
import { useHazardLineColors } from '../hazards/useHazardLineColors';
import { BaseMap } from './BaseMap';
import { createRouteCamera } from './cameras';
import { useHazardMarkers, useTrackEndMarkers } from './useRouteMarkers';
import { useTrackPolylines } from './useTrackPolylines';

export interface RouteMapHandle {
  /** Draws for `viewport`. A map that follows a marker does not report its own. */
  setViewport(viewport: MapViewport): void;
}

interface RouteMapProps extends Partial<Omit<MapViewProps, 'isDark'>> {
  route: Pick<Route, 'name' | 'polylines' | 'stepLengthsDm' | 'analysis'>;
  /** Colours the track instead of the hazards. */
  stretches?: readonly ColoredStretch[];
  /** Defaults to all the route's hazards. */
  pinnedHazards?: readonly Hazard[];
  selectedHazardId?: string;
  onHazardPress?: (hazard: Hazard) => void;
  ref?: Ref<RouteMapHandle>;
}

/** A route's track, ends and hazard pins, with `polylines` and `markers` added to them. */
export function RouteMap({
  route,
  stretches,
  pinnedHazards,
  selectedHazardId,
  onHazardPress,
  camera = createRouteCamera(getTrack(route)),
  polylines,
  markers = [],
  onCameraSettle,
  ref,
  ...mapProps
}: RouteMapProps) {
  const { t } = useTranslation('route');
  const { base } = useMapBaseStore();
  const track = getTrack(route);
  const hazards = getHazards(route);
  const { width } = useWindowDimensions();
  // Until the map reports its viewport, pins are grouped as for a square map.
  const [zoom, setZoom] = useState(() => resolveCamera(camera, { width, height: width }).zoom);
  const [detailWindow, setDetailWindow] = useState<DetailWindow | null>(null);
  const [shownCamera, overrideCamera] = useCameraOverride(camera);

  function setViewport(viewport: MapViewport) {
    setZoom(viewport.zoom);
    setDetailWindow(currentWindow => selectDetailWindow(track, viewport, currentWindow));
  }
  useImperativeHandle(ref, () => ({ setViewport }));

  const lineColors = useHazardLineColors();
  const coloredStretches = useMemo(
    () => stretches ?? listHazardStretches(hazards, lineColors),
    [stretches, hazards, lineColors],
  );
  const trackPolylines = useTrackPolylines(track, route.analysis, coloredStretches, detailWindow);
  const allPolylines = useMemo(
    () => [...trackPolylines, ...(polylines ?? [])],
    [trackPolylines, polylines],
  );
  const hazardMarkers = useHazardMarkers(pinnedHazards ?? hazards, {
    zoom: Math.floor(zoom),
    selectedHazardId,
    onHazardPress,
    onGroupPress: overrideCamera,
  });
  const endMarkers = useTrackEndMarkers(track, hazardMarkers, zoom);

  return (
    <BaseMap
      accessibilityLabel={t('map.label', { name: route.name })}
      base={base}
      camera={shownCamera}
      polylines={allPolylines}
      markers={[...endMarkers, ...hazardMarkers, ...markers]}
      onCameraSettle={(viewport, details) => {
        setViewport(viewport);
        onCameraSettle?.(viewport, details);
      }}
      {...mapProps}
    />
  );
}

/** Returns `camera`, or the last override that was set since `camera` changed. */
function useCameraOverride(camera: MapCamera) {
  const cameraKey = JSON.stringify(camera);
  const [override, setOverride] = useState<{ cameraKey: string; camera: MapCamera } | null>(null);
  if (override && override.cameraKey !== cameraKey) {
    setOverride(null);
  }

  function overrideCamera(nextCamera: MapCamera) {
    const revision = (override?.camera.revision ?? 0) + 1;
    setOverride({ cameraKey, camera: { ...nextCamera, revision } });
  }

  return [override?.camera ?? camera, overrideCamera] as const;
}
