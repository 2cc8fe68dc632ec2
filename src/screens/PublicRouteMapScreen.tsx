import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Text, useBottomPadding } from '../components/common';
import { ElevationProfile } from '../components/elevation/ElevationProfile';
import { getHazards } from '../components/hazards/hazardGroups';
import { HazardRow } from '../components/hazards/HazardRow';
import { createStretchCamera } from '../components/map/cameras';
import { MapTopBar } from '../components/map/MapTopBar';
import { RouteMap } from '../components/map/RouteMap';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import { getTrack } from '../geometry/track';
import type { Hazard, Route } from '../lib/api.gen';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../styles';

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
  const paddingBottom = useBottomPadding();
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
        insets={{ top }}
        onPress={() => setSelectedHazardId(undefined)}
        style={styles.map}
        {...selection}
      />
      <MapTopBar leading={<BackButton variant="floating" />} />
      <ScrollView style={styles.panel} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {hazard && <HazardRow hazard={hazard} />}
        {!hazard && hazards.length > 0 && (
          <Text variant="secondary" color="textMuted">
            {t('route.mapHint')}
          </Text>
        )}
        <ElevationProfile route={route} {...selection} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '55%' },
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
