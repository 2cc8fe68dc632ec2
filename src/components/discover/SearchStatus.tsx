import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DiscoveredRoutesQuery } from '../../hooks/useDiscoveredRoutes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../lib/errors';
import { Banner, OfflineBanner, Pill, PillButton } from '../common';

/** Why the map may lack routes: offline, a failure, a pending search or further pages. */
export function SearchStatus({ query }: { query: DiscoveredRoutesQuery }) {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={t('discover.offline')} isFloating style={styles.banner} />;
  }
  if (query.isLoading || query.isPlaceholderData || query.isFetchingNextPage) {
    return <Pill icon="magnify" label={t('discover.searching')} />;
  }
  if (query.isError) {
    return (
      <Banner
        icon="alert-outline"
        tone="warning"
        title={t('common:errors.title')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
        isFloating
        style={styles.banner}
        testID="search-error"
      />
    );
  }
  return (
    query.hasNextPage && (
      <PillButton
        icon="map-marker-plus-outline"
        label={t('discover.showMore')}
        isHighlighted
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch' },
});
