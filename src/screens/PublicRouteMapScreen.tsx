import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Text } from '../components/common';
import { ElevationProfile } from '../components/elevation/ElevationProfile';
import { getHazards } from '../components/hazards/hazardGroups';
import { HazardRow } from '../components/hazards/HazardRow';
import { createStretchCamera } from '../components/map/cameras';
import { MapPanel } from '../components/map/MapPanel';
import { MapTopBar } from '../components/map/MapTopBar';
import { RouteMap } from '../components/map/RouteMap';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import { getTrack } from '../geometry/track';
import type { Hazard, Route } from '../lib/api.gen';
import type { ScreenProps } from '../navigation/types';

/** A public route's movable map, which shares the selected hazard with its profile. */
export function PublicRouteMapScreen({ route: { params } }: ScreenProps<'PublicRouteMap'>) {
  return (
    <RouteMapScreen routeId={params.routeId} testID="public-route-map-screen">
      {route => <HazardExplorer route={route} initialHazardId={params.hazardId} />}
    </RouteMapScreen>
  );
}

function HazardExplorer({ route, initialHazardId }: { route: Route; initialHazardId?: string }) {
  const { t } = useTranslation('community');
  const { top } = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const [selectedHazardId, setSelectedHazardId] = useState(initialHazardId);
  const hazards = getHazards(route);
  const hazard = hazards.find(({ id }) => id === selectedHazardId);
  const selection = {
    selectedHazardId,
    onHazardPress: ({ id }: Hazard) => setSelectedHazardId(id),
  };

  return (
    <>
      <RouteMap
        route={route}
        camera={hazard && createStretchCamera(getTrack(route), hazard)}
        insets={{ top, bottom: panelHeight }}
        onPress={() => setSelectedHazardId(undefined)}
        style={StyleSheet.absoluteFill}
        {...selection}
      />
      <MapTopBar leading={<BackButton variant="floating" />} />
      <MapPanel onHeightChange={setPanelHeight}>
        {hazard && <HazardRow hazard={hazard} />}
        {!hazard && hazards.length > 0 && (
          <Text variant="secondary" color="textMuted">
            {t('route.mapHint')}
          </Text>
        )}
        <ElevationProfile route={route} {...selection} />
      </MapPanel>
    </>
  );
}
