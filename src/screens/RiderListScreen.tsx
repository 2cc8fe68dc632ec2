import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, useBottomPadding } from '../components/common';
import { RiderRow, RiderRowSkeleton } from '../components/community/RiderRow';
import { useRiderList } from '../hooks/useRiders';
import type { ScreenProps } from '../navigation/types';

const SKELETON_ROW_COUNT = 6;

export function RiderListScreen({ navigation, route }: ScreenProps<'RiderList'>) {
  const { riderId, kind } = route.params;
  const { t } = useTranslation('community');
  const bottomPadding = useBottomPadding();
  const query = useRiderList(riderId, kind);
  const discoverAction = {
    label: t('riderList.discover'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };

  return (
    <Screen title={t(`riderList.${kind}.title`)} layout="fixed" testID="rider-list-screen">
      <PagedList
        query={query}
        keyExtractor={rider => rider.id}
        renderItem={({ item }) => <RiderRow rider={item} profile={item} />}
        skeleton={<RiderListSkeleton />}
        emptyState={
          <EmptyState
            icon={kind === 'blocked' ? 'account-cancel-outline' : 'account-multiple-outline'}
            title={t(`riderList.${kind}.emptyTitle`)}
            message={t(`riderList.${kind}.emptyMessage`)}
            action={kind === 'blocked' ? undefined : discoverAction}
            testID="no-riders"
          />
        }
        bottomPadding={bottomPadding}
      />
    </Screen>
  );
}

function RiderListSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_value, index) => (
    <RiderRowSkeleton key={index} />
  ));
}
