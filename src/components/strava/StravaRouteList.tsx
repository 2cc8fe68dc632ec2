import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { useStravaRoutes } from '../../hooks/useStrava';
import { getErrorMessage } from '../../lib/errors';
import { openImport } from '../../navigation/openImport';
import { spacing } from '../../styles';
import {
  Banner,
  EmptyState,
  OfflineBanner,
  QueryState,
  SearchField,
  SkeletonGroup,
  Text,
  useBottomPadding,
  type ButtonProps,
} from '../common';
import { RouteCardSkeleton } from '../routes/RouteCard';
import { StravaRouteCard } from './StravaRouteCard';

interface StravaRouteListProps {
  query: ReturnType<typeof useStravaRoutes>;
  search: string;
  onSearchChange: (search: string) => void;
  /** Set when the rider withheld their private routes. */
  reconnectAction?: ButtonProps;
}

export function StravaRouteList({
  query,
  search,
  onSearchChange,
  reconnectAction,
}: StravaRouteListProps) {
  const { t } = useTranslation(['import', 'common']);
  const paddingBottom = useBottomPadding();
  const emptyKind = search.trim() ? 'noMatches' : 'empty';

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  const renderError = (onRetry: () => unknown) => (
    <Banner
      icon="alert-outline"
      tone="warning"
      title={t('common:errors.title')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common:actions.retry'), onPress: () => onRetry() }}
      style={styles.banner}
    />
  );

  const header = (
    <>
      <OfflineBanner style={styles.banner} />
      {query.isRefetchError && renderError(query.refetch)}
      {reconnectAction && (
        <Banner
          icon="lock-outline"
          tone="accent"
          title={t('strava.partialScope.title')}
          message={t('strava.partialScope.message')}
          action={reconnectAction}
          style={styles.banner}
          testID="strava-partial-scope"
        />
      )}
    </>
  );
  const footer = query.isFetchingNextPage ? (
    <SkeletonGroup>
      <RouteCardSkeleton />
    </SkeletonGroup>
  ) : (
    <>{query.isFetchNextPageError && renderError(query.fetchNextPage)}</>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('strava.list.search')}
          value={search}
          onChangeText={onSearchChange}
          testID="strava-search"
        />
        <Text variant="caption" color="textMuted" align="right">
          {t('strava.attribution')}
        </Text>
      </View>
      <QueryState query={query} skeleton={<StravaRouteListSkeleton />}>
        {routes => (
          <FlashList
            data={routes}
            keyExtractor={route => route.id}
            renderItem={({ item: route }) => (
              <StravaRouteCard
                route={route}
                onPress={() => openImport({ kind: 'strava', route })}
              />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListEmptyComponent={
              <EmptyState
                icon={emptyKind === 'empty' ? 'bike' : 'magnify'}
                title={t(`strava.list.${emptyKind}.title`)}
                message={t(`strava.list.${emptyKind}.message`)}
                testID="strava-empty"
              />
            }
            onEndReached={loadNextPage}
            onRefresh={() => query.refetch()}
            refreshing={query.isRefetching && !query.isPlaceholderData}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
            testID="strava-route-list"
          />
        )}
      </QueryState>
    </>
  );
}

export function StravaRouteListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <RouteCardSkeleton />
      <RouteCardSkeleton />
      <RouteCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.md },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
