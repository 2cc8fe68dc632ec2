import { StackActions, useNavigation } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRouteDetail } from '../../hooks/useRouteDetail';
import type { Route } from '../../lib/api.gen';
import { hasErrorStatus } from '../../lib/errors';
import { radii } from '../../styles';
import { BackButton, EmptyState, QueryState, Screen, Skeleton } from '../common';
import type { BackButtonProps } from '../common/BackButton';
import { MapSkeleton } from '../map/MapSkeleton';
import { MapTopBar } from '../map/MapTopBar';

interface RouteMapScreenProps {
  routeId: string;
  analysisId?: string;
  skeleton?: ReactNode;
  /** Of the back button that is shown while there is no route. */
  backKind?: BackButtonProps['kind'];
  testID: string;
  children: (route: Route) => ReactNode;
}

/** A full-bleed screen about one route, with its loading, error, offline and deleted states. */
export function RouteMapScreen({
  routeId,
  analysisId,
  skeleton = <DefaultSkeleton />,
  backKind,
  testID,
  children,
}: RouteMapScreenProps) {
  const { t } = useTranslation('route');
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
        <QueryState query={query} skeleton={skeleton}>
          {children}
        </QueryState>
      )}
      {(isDeleted || !query.data) && (
        <MapTopBar leading={<BackButton kind={backKind} variant="floating" />} />
      )}
    </Screen>
  );
}

function DefaultSkeleton() {
  return (
    <MapSkeleton>
      <Skeleton width="60%" height={20} />
      <Skeleton height={112} radius={radii.card} />
    </MapSkeleton>
  );
}

const styles = StyleSheet.create({
  // Panels slide in from below the screen.
  screen: { overflow: 'hidden' },
});
