import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { useStravaRoutes } from '../../hooks/useStrava';
import { openImport } from '../../navigation/openImport';
import { spacing } from '../../styles';
import {
  Banner,
  EmptyState,
  OfflineBanner,
  PagedList,
  SearchField,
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
  const bottomPadding = useBottomPadding();
  const emptyKind = search.trim() ? 'noMatches' : 'empty';
  const clearAction: ButtonProps = {
    label: t('common:actions.clearSearch'),
    variant: 'secondary',
    onPress: () => onSearchChange(''),
  };

  const header = (
    <>
      <OfflineBanner style={styles.banner} />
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
      <PagedList
        query={query}
        keyExtractor={route => route.id}
        renderItem={({ item: route }) => (
          <StravaRouteCard route={route} onPress={() => openImport({ kind: 'strava', route })} />
        )}
        header={header}
        skeleton={<StravaRouteListSkeleton />}
        emptyState={
          <EmptyState
            icon={emptyKind === 'empty' ? 'bike' : 'magnify'}
            title={t(`strava.list.${emptyKind}.title`)}
            message={t(`strava.list.${emptyKind}.message`)}
            action={emptyKind === 'noMatches' ? clearAction : undefined}
          />
        }
        bottomPadding={bottomPadding}
        testID="strava-route-list"
      />
    </>
  );
}

export function StravaRouteListSkeleton({ hasMargin = false }) {
  return (
    <View style={[styles.skeleton, hasMargin && styles.margin]}>
      <RouteCardSkeleton />
      <RouteCardSkeleton />
      <RouteCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.md },
  skeleton: { gap: spacing.md },
  margin: { marginHorizontal: spacing.screen },
});
