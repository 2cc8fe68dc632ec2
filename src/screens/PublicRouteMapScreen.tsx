import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryState, Screen, Skeleton, Text, useBottomPadding } from '../components/common';
import { ElevationProfile } from '../components/elevation/ElevationProfile';
import { getHazards } from '../components/hazards/hazardGroups';
import { HazardRow } from '../components/hazards/HazardRow';
import { RouteMap } from '../components/map/RouteMap';
import { useRouteDetail } from '../hooks/useRouteDetail';
import type { Hazard, Route } from '../lib/api.gen';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../styles';

const HAZARD_ZOOM = 14;

/** A public route's movable map, which shares the selected hazard with its profile. */
export function PublicRouteMapScreen({ route: { params } }: ScreenProps<'PublicRouteMap'>) {
  const query = useRouteDetail(params.routeId);
  return (
    <Screen
      title={query.data?.name}
      titleVariant="routeTitle"
      layout="fixed"
      testID="public-route-map-screen"
    >
      <QueryState query={query} skeleton={<Skeleton height={360} radius={0} />}>
        {route => <HazardExplorer route={route} initialHazardId={params.hazardId} />}
      </QueryState>
    </Screen>
  );
}

function HazardExplorer({ route, initialHazardId }: { route: Route; initialHazardId?: string }) {
  const { t } = useTranslation('community');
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
        camera={hazard && { center: { lat: hazard.lat, lon: hazard.lon }, zoom: HAZARD_ZOOM }}
        onPress={() => setSelectedHazardId(undefined)}
        style={styles.map}
        {...selection}
      />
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
