import { StackActions, useNavigation } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useRouteDetail } from '../../hooks/useRouteDetail';
import type { Route } from '../../lib/api.gen';
import { hasErrorStatus } from '../../lib/errors';
import { createStyles, radii, spacing } from '../../styles';
import { BackButton, EmptyState, QueryState, Row, Screen, Skeleton } from '../common';
import { MapTopBar } from '../map/MapTopBar';
import { useDefaultPanelHeight } from './RoutePanel';

interface RouteMapScreenProps {
  routeId: string;
  analysisId?: string;
  testID: string;
  children: (route: Route) => ReactNode;
}

/** A full-bleed screen about one route, with its loading, error, offline and deleted states. */
export function RouteMapScreen({ routeId, analysisId, testID, children }: RouteMapScreenProps) {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useRouteDetail(routeId, analysisId);
  const isDeleted = hasErrorStatus(query.error, HttpStatusCode.NotFound);

  return (
    <Screen layout="fullBleed" contentStyle={styles.screen} testID={testID}>
      {isDeleted ? (
        <EmptyState
          icon="map-marker-remove-outline"
          title={t('deleted.title')}
          message={t('deleted.message')}
          action={{
            label: t('deleted.action'),
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' })),
          }}
          testID="route-deleted"
        />
      ) : (
        <QueryState query={query} skeleton={<RouteSkeleton />}>
          {children}
        </QueryState>
      )}
      {(isDeleted || !query.data) && <MapTopBar leading={<BackButton variant="floating" />} />}
    </Screen>
  );
}

function RouteSkeleton() {
  const mapHeight = useWindowDimensions().height - useDefaultPanelHeight();
  const styles = useStyles();
  return (
    <View>
      <Skeleton height={mapHeight + radii.sheet} radius={0} />
      <View style={styles.skeletonPanel}>
        <Row>
          <View style={styles.skeletonTexts}>
            <Skeleton width="80%" height={20} />
            <Skeleton width="60%" />
          </View>
          <Skeleton width={58} height={56} radius={radii.card} />
        </Row>
        <Row gap="xl">
          <Skeleton width="25%" height={36} />
          <Skeleton width="25%" height={36} />
          <Skeleton width="25%" height={36} />
        </Row>
        <Skeleton height={108} radius={radii.card} />
        <Skeleton height={64} radius={radii.card} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Panels slide in from below the screen.
  screen: { overflow: 'hidden' },
  skeletonPanel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  skeletonTexts: { flex: 1, gap: spacing.sm },
}));
