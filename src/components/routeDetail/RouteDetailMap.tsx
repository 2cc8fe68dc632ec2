import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { projectOntoTrack } from '../../geometry/passes';
import { getTrack } from '../../geometry/track';
import { useCursorPosition } from '../../hooks/useCursorPosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocation } from '../../hooks/useLocation';
import { useIsPremium } from '../../hooks/usePremium';
import type { Route } from '../../lib/api.gen';
import type { LocationFix } from '../../services';
import { showToast } from '../../stores/toast';
import { spacing } from '../../styles';
import { IconButton } from '../common';
import { getHazards } from '../hazards/hazardGroups';
import { LayerLegend } from '../map/LayerLegend';
import { LayerSheet } from '../map/LayerSheet';
import { LocateButton } from '../map/LocateButton';
import { createLocationMarker } from '../map/locationMarker';
import { CursorDot } from '../map/markerViews';
import { RouteMap } from '../map/RouteMap';
import { listLayerStretches, type TrackLayer } from '../map/trackLayers';
import { useWeatherMarkers } from '../map/useWeatherMarkers';
import { RouteTopBar } from './RouteTopBar';
import type { RouteCamera } from './useRouteCamera';
import type { RouteSelection } from './useRouteSelection';

/** Beyond this, centring on the rider would leave the route out of sight. */
const FAR_FROM_ROUTE_M = 2000;
/** With the camera's padding, it keeps the route clear of the buttons on the right. */
const CONTROLS_INSET = 52;
/** The same for the back button, which covers only a corner. */
const BACK_BUTTON_INSET = 32;

interface RouteDetailMapProps {
  route: Route;
  routeCamera: RouteCamera;
  selection: RouteSelection;
  /** The height of the panel over the map. */
  bottomInset: number;
  /** Absent on a past analysis. */
  onOpenMenu?: () => void;
  /** A layer and its legend need more of the screen. */
  onLayerShow: () => void;
}

/** The map of Route Detail with its floating controls. */
export function RouteDetailMap({
  route,
  routeCamera,
  selection,
  bottomInset,
  onOpenMenu,
  onLayerShow,
}: RouteDetailMapProps) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormatter();
  const insets = useSafeAreaInsets();
  const { analysis } = route;
  const track = getTrack(route);
  const [zoom, setZoom] = useState(0);
  const [legendHeight, setLegendHeight] = useState(0);
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const [chosenLayer, setChosenLayer] = useState<TrackLayer>('hazards');
  const layer = useIsPremium() ? chosenLayer : 'hazards';

  const stretches = useMemo(
    () => (analysis && layer !== 'hazards' ? listLayerStretches(analysis, layer) : undefined),
    [analysis, layer],
  );
  const weatherSamples = layer === 'weather' ? analysis?.weather?.details?.samples : undefined;
  // Pins along the whole track would leave no room for the weather labels.
  const pinnedHazards = useMemo(
    () => weatherSamples && getHazards(route).filter(({ id }) => id === selection.hazardId),
    [weatherSamples, route, selection.hazardId],
  );
  const weatherMarkers = useWeatherMarkers(weatherSamples ?? [], pinnedHazards ?? [], zoom);
  const cursorPosition = useCursorPosition(track, selection.cursorM);
  const location = useLocation({ onLocate: showRider });

  function chooseLayer(nextLayer: TrackLayer) {
    setChosenLayer(nextLayer);
    if (nextLayer !== 'hazards') {
      onLayerShow();
    }
  }

  function showRider(fix: LocationFix) {
    const { offsetM } = projectOntoTrack(track, fix);
    if (offsetM <= FAR_FROM_ROUTE_M) {
      routeCamera.showCoordinate(fix);
      return;
    }
    showToast({
      message: t('location.farFromRoute', { distance: formatDistance(offsetM) }),
      tone: 'info',
      action: { label: t('location.showAnyway'), onPress: () => routeCamera.showCoordinate(fix) },
    });
  }

  return (
    <>
      <RouteMap
        route={route}
        camera={routeCamera.camera}
        stretches={stretches}
        pinnedHazards={pinnedHazards}
        markers={[...weatherMarkers, ...(location.fix ? [createLocationMarker(location.fix)] : [])]}
        movingMarker={
          // A selected hazard's pin marks the position itself.
          selection.hazardId
            ? undefined
            : {
                position: cursorPosition,
                content: <CursorDot />,
                contentKey: 'cursor',
                testID: 'map-cursor',
              }
        }
        insets={{
          top: insets.top + spacing.sm,
          right: CONTROLS_INSET,
          left: BACK_BUTTON_INSET,
          bottom: bottomInset + legendHeight,
        }}
        selectedHazardId={selection.hazardId}
        onHazardPress={selection.selectHazard}
        onPress={selection.selectCoordinate}
        onCameraSettle={viewport => {
          routeCamera.recordViewport(viewport);
          setZoom(viewport.zoom);
        }}
        style={StyleSheet.absoluteFill}
        testID="route-map"
      />
      <RouteTopBar routeCamera={routeCamera} selection={selection} onOpenMenu={onOpenMenu} />
      <View style={[styles.controls, { bottom: bottomInset }]}>
        <View
          style={styles.legend}
          onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
        >
          {analysis && layer !== 'hazards' && !selection.inspectedPoint && (
            <LayerLegend layer={layer} analysis={analysis} />
          )}
        </View>
        <View style={styles.buttons}>
          <IconButton
            variant="floating"
            icon="layers-outline"
            label={t('layers.title')}
            color={layer === 'hazards' ? 'text' : 'link'}
            onPress={() => setIsLayerSheetOpen(true)}
            testID="layers-button"
          />
          <LocateButton location={location} />
        </View>
      </View>
      <LayerSheet
        isOpen={isLayerSheetOpen}
        onClose={() => setIsLayerSheetOpen(false)}
        layer={layer}
        onLayerChange={chooseLayer}
        hasAnalysis={analysis !== undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.screen,
    left: spacing.screen,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  legend: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  buttons: { gap: spacing.sm, marginBottom: spacing.md },
});
