import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { DiscoverCamera } from '../../hooks/useDiscoverCamera';
import type { DiscoveredRoutesQuery } from '../../hooks/useDiscoveredRoutes';
import type { RouteSummary } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import { Banner, useToastAnchor } from '../common';
import { PublicRouteCard } from '../community/PublicRouteCard';
import { BaseMap } from '../map/BaseMap';
import { LocateButton } from '../map/LocateButton';
import { createLocationMarker } from '../map/locationMarker';
import { SearchStatus } from './SearchStatus';
import type { EmptyResult } from './useEmptyResult';
import { useRouteOutlines, useStartMarkers } from './useRouteOverlays';

const NO_ROUTES: readonly RouteSummary[] = [];

interface DiscoverMapProps {
  discoverCamera: DiscoverCamera;
  query: DiscoveredRoutesQuery;
  emptyResult: EmptyResult;
  /** False while the list covers the map. */
  isVisible: boolean;
}

export function DiscoverMap({ discoverCamera, query, emptyResult, isVisible }: DiscoverMapProps) {
  const { camera, position, location, moveCamera, recordViewport } = discoverCamera;
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [bottomInset, setBottomInset] = useState(0);
  const anchorToasts = useToastAnchor(isVisible);
  const routes = query.data ?? NO_ROUTES;
  // The previous area's empty result says nothing about this one.
  const isEmpty = query.data?.length === 0 && !query.isPlaceholderData;
  const [selectedRoute, selectRoute] = useRouteSelection(routes);
  const polylines = useRouteOutlines(routes, selectedRoute?.id, selectRoute);
  const markers = useStartMarkers(routes, {
    zoom: position?.zoom ?? 0,
    selectedRouteId: selectedRoute?.id,
    onSelect: selectRoute,
    onGroupPress: moveCamera,
  });

  // The inset only grows: following each card's height would shift the map at every selection.
  function growBottomInset({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setBottomInset(inset => Math.max(inset, layout.height));
  }

  return (
    <View style={styles.container}>
      {camera && (
        <BaseMap
          accessibilityLabel={t('discover.mapLabel')}
          camera={camera}
          insets={{ bottom: bottomInset }}
          polylines={polylines}
          markers={location.fix ? [createLocationMarker(location.fix), ...markers] : markers}
          onPress={() => selectRoute(null)}
          onCameraSettle={recordViewport}
          style={styles.map}
          testID="discover-map"
        />
      )}
      <View style={[styles.overlay, styles.top]}>
        <SearchStatus query={query} />
      </View>
      <View onLayout={anchorToasts} style={[styles.overlay, styles.bottom]}>
        <LocateButton location={location} style={styles.locateButton} />
        <View onLayout={growBottomInset} style={styles.cardSlot}>
          {selectedRoute && (
            <PublicRouteCard
              route={selectedRoute}
              riderPosition={location.fix}
              isFloating
              testID="selected-route-card"
            />
          )}
          {isEmpty && <Banner {...emptyResult} isFloating testID="empty-map" />}
        </View>
      </View>
    </View>
  );
}

/** The nearest route is selected whenever the selected one is not listed. Null selects none. */
function useRouteSelection(routes: readonly RouteSummary[]) {
  const [selectedId, setSelectedId] = useState<string | null>();
  const selectedRoute = routes.find(({ id }) => id === selectedId);
  if (!selectedRoute && selectedId !== null && routes[0]) {
    setSelectedId(routes[0].id);
  }
  return [selectedRoute, setSelectedId] as const;
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  map: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
  top: { top: spacing.md, alignItems: 'center' },
  bottom: { bottom: 0, gap: spacing.md },
  locateButton: { alignSelf: 'flex-end' },
  cardSlot: { paddingBottom: spacing.md },
}));
