import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  Skeleton,
  useBottomPadding,
} from '../components/common';
import { BlockMenu } from '../components/community/BlockMenu';
import { PublicRouteCard } from '../components/community/PublicRouteCard';
import { RiderHeader } from '../components/community/RiderHeader';
import { RiderRowSkeleton } from '../components/community/RiderRow';
import { UnavailableState } from '../components/community/UnavailableState';
import { RouteListSkeleton } from '../components/routes/RouteCard';
import { useRider, useRiderRoutes, useUpdateBlock } from '../hooks/useRiders';
import { useUser } from '../hooks/useUser';
import type { Rider } from '../lib/api.gen';
import { hasErrorCode } from '../lib/errors';
import type { ScreenProps } from '../navigation/types';
import { radii } from '../styles';

export function RiderScreen({ navigation, route: { params } }: ScreenProps<'Rider'>) {
  const { t } = useTranslation(['community', 'common']);
  const bottomPadding = useBottomPadding();
  const isUser = useUser().id === params.riderId;
  const riderQuery = useRider(params.riderId);
  const routesQuery = useRiderRoutes(params.riderId);
  const isUnavailable = hasErrorCode(riderQuery.error, 'not_found');
  const shownRider = isUnavailable ? undefined : riderQuery.data;

  return (
    <Screen
      title={t(isUser ? 'rider.ownTitle' : 'common:screens.rider')}
      layout={shownRider ? 'fixed' : 'scroll'}
      headerAccessory={
        shownRider?.isBlocked === false && !isUser && <BlockMenu rider={shownRider} />
      }
      testID="rider-screen"
    >
      {isUnavailable ? (
        <UnavailableState subject="rider" />
      ) : (
        <QueryState query={riderQuery} skeleton={<RiderSkeleton />}>
          {rider => (
            <PagedList
              query={routesQuery}
              header={<RiderHeader rider={rider} />}
              keyExtractor={route => route.id}
              renderItem={({ item }) => <PublicRouteCard route={item} />}
              skeleton={<RouteListSkeleton />}
              emptyState={
                <NoRoutesState
                  rider={rider}
                  onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })}
                />
              }
              bottomPadding={bottomPadding}
              onRefresh={() => Promise.all([riderQuery.refetch(), routesQuery.refetch()])}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function NoRoutesState({ rider, onOpenLibrary }: { rider: Rider; onOpenLibrary(): void }) {
  const { t } = useTranslation('community');
  const isUser = useUser().id === rider.id;
  const blockUpdate = useUpdateBlock();

  return rider.isBlocked ? (
    <EmptyState
      icon="account-cancel-outline"
      title={t('block.done')}
      message={t('block.blockedMessage')}
      action={{
        label: t('block.unblock'),
        variant: 'secondary',
        isLoading: blockUpdate.isPending,
        onPress: () => blockUpdate.mutate({ id: rider.id, isBlocked: false }),
        testID: 'unblock-button',
      }}
    />
  ) : (
    <EmptyState
      title={t('rider.noRoutesTitle')}
      message={t(isUser ? 'rider.noOwnRoutesMessage' : 'rider.noRoutesMessage')}
      action={isUser ? { label: t('rider.openLibrary'), onPress: onOpenLibrary } : undefined}
      testID="no-published-routes"
    />
  );
}

function RiderSkeleton() {
  return (
    <>
      <RiderRowSkeleton />
      <Skeleton height={72} radius={radii.card} />
      <RouteListSkeleton />
    </>
  );
}
