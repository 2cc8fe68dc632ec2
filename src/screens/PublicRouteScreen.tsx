import { useTranslation } from 'react-i18next';

import { QueryState, Screen, Skeleton } from '../components/common';
import { MAP_HEIGHT, PublicRouteContent } from '../components/community/PublicRouteContent';
import { RiderRowSkeleton } from '../components/community/RiderRow';
import { UnavailableState } from '../components/community/UnavailableState';
import { useRouteDetail } from '../hooks/useRouteDetail';
import { hasErrorCode } from '../lib/errors';
import type { ScreenProps } from '../navigation/types';
import { radii } from '../styles';

export function PublicRouteScreen({ route: { params } }: ScreenProps<'PublicRoute'>) {
  const { t } = useTranslation();
  const query = useRouteDetail(params.routeId);
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  if (query.data && !isUnavailable) {
    return <PublicRouteContent route={query.data} />;
  }
  return (
    <Screen title={t('screens.publicRoute')} testID="public-route-screen">
      {isUnavailable ? (
        <UnavailableState subject="route" />
      ) : (
        <QueryState query={query} skeleton={<PublicRouteSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}

function PublicRouteSkeleton() {
  return (
    <>
      <Skeleton height={MAP_HEIGHT} radius={radii.card} />
      <Skeleton width="70%" height={22} />
      <Skeleton width="50%" />
      <RiderRowSkeleton />
      <Skeleton height={116} radius={radii.card} />
    </>
  );
}
