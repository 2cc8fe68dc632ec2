import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteSummary } from '../../lib/api.gen';
import type { MapCamera, MapMarker, MapPolyline } from '../../services';
import { useTheme } from '../../styles';
import { getRouteStart } from '../../utils/discoverArea';
import { decodePolyline } from '../../utils/polyline';
import { getScoreLevel } from '../../utils/score';
import { createClusterIndex, createSeparationCamera } from '../map/clusterIndex';
import { TRACK_WIDTH } from '../map/useTrackPolylines';
import { MARKER_Z_INDEXES } from '../map/zIndexes';
import { ScorePin } from './ScorePin';

/** The rider's own position must not cover the routes that start there. */
const START_MARKER_Z_INDEX = MARKER_Z_INDEXES.location + 1;
/** More outlines than this obscure each other and slow the map down. */
const MAX_OUTLINED_ROUTE_COUNT = 30;
const UNSELECTED_TRACK_WIDTH = 2.5;
/** The alpha channel of an unselected outline's colour. */
const UNSELECTED_TRACK_ALPHA_HEX = '66';

interface StartMarkerOptions {
  zoom: number;
  selectedRouteId: string | undefined;
  onSelect: (routeId: string) => void;
  /** Called with a camera that separates the markers of a pressed group. */
  onGroupPress: (camera: MapCamera) => void;
}

/** A group shows the score of its selected route, or else its lowest score. */
export function useStartMarkers(
  routes: readonly RouteSummary[],
  { zoom, selectedRouteId, onSelect, onGroupPress }: StartMarkerOptions,
): MapMarker[] {
  const { t } = useTranslation(['community', 'score']);
  const listClusters = useMemo(
    () => createClusterIndex(routes.map(route => ({ ...route, ...getRouteStart(route) }))),
    [routes],
  );

  return listClusters(Math.floor(zoom)).map(({ items, separationZoom }) => {
    const group = [...items].sort((first, second) => (first.score ?? 0) - (second.score ?? 0));
    const selectedIndex = group.findIndex(({ id }) => id === selectedRouteId);
    const isSelected = selectedIndex >= 0;
    const route = group[Math.max(selectedIndex, 0)]!;
    const name = `${route.name}, ${t(`score:risk.${getScoreLevel(route.score)}`)}`;

    function handlePress() {
      if (separationZoom === null) {
        // Routes with one start never separate, so repeated presses go through them.
        onSelect(group[(selectedIndex + 1) % group.length]!.id);
      } else {
        onSelect(route.id);
        onGroupPress(createSeparationCamera(group, separationZoom));
      }
    }

    return {
      id: route.id,
      coordinate: getRouteStart(route),
      content: <ScorePin score={route.score} routeCount={group.length} isSelected={isSelected} />,
      contentKey: `${route.score}:${group.length}:${isSelected}`,
      zIndex: START_MARKER_Z_INDEX + (isSelected ? 1 : 0),
      accessibilityLabel:
        group.length > 1 ? t('discover.markerGroup', { name, count: group.length - 1 }) : name,
      testID: group.length > 1 ? 'route-marker-group' : 'route-marker',
      onPress: handlePress,
    };
  });
}

/** Faint outlines of the nearest routes, under that of the selected route. */
export function useRouteOutlines(
  routes: readonly RouteSummary[],
  selectedRouteId: string | undefined,
  onSelect: (routeId: string) => void,
): MapPolyline[] {
  const { colors } = useTheme();
  const outlines = useMemo(
    () =>
      routes.map(route => ({ routeId: route.id, segments: route.outlines.map(decodePolyline) })),
    [routes],
  );
  const selectedStyle = {
    color: colors.track,
    casingColor: colors.background,
    width: TRACK_WIDTH,
    zIndex: 1,
  };
  const unselectedStyle = {
    color: colors.track + UNSELECTED_TRACK_ALPHA_HEX,
    width: UNSELECTED_TRACK_WIDTH,
  };

  return outlines
    .filter(({ routeId }, index) => index < MAX_OUTLINED_ROUTE_COUNT || routeId === selectedRouteId)
    .flatMap(({ routeId, segments }) =>
      segments.map((coordinates, index) => ({
        id: `${routeId}:${index}`,
        coordinates,
        onPress: () => onSelect(routeId),
        ...(routeId === selectedRouteId ? selectedStyle : unselectedStyle),
      })),
    );
}
