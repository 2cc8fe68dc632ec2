import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiscoveredRoutesQuery } from '../../hooks/useDiscoveredRoutes';
import type { Coordinate } from '../../services';
import { spacing } from '../../styles';
import { EmptyState, OfflineBanner, PagedList, Text } from '../common';
import { PublicRouteCard } from '../community/PublicRouteCard';
import { RouteListSkeleton } from '../routes/RouteCard';
import type { EmptyResult } from './useEmptyResult';

interface DiscoverListProps {
  query: DiscoveredRoutesQuery;
  riderPosition: Coordinate | null;
  emptyResult: EmptyResult;
}

export function DiscoverList({ query, riderPosition, emptyResult }: DiscoverListProps) {
  const { t } = useTranslation('community');
  const header = (
    <View style={styles.header}>
      <OfflineBanner message={t('discover.offline')} />
      <Text variant="caption" color="textMuted">
        {t('discover.order')}
      </Text>
    </View>
  );

  return (
    <PagedList
      query={query}
      header={query.data?.length ? header : undefined}
      keyExtractor={route => route.id}
      renderItem={({ item }) => <PublicRouteCard route={item} riderPosition={riderPosition} />}
      skeleton={<RouteListSkeleton />}
      emptyState={<EmptyState {...emptyResult} testID="empty-list" />}
      testID="discover-list"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
