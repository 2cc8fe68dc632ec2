import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  SectionTitle,
  Skeleton,
  Text,
  useBottomPadding,
} from '../components/common';
import { HistoryCard } from '../components/library/HistoryCard';
import { useFormatter } from '../hooks/useFormatter';
import { useHistory } from '../hooks/useHistory';
import type { HistoryEntry } from '../lib/api.gen';
import type { ScreenProps } from '../navigation/types';
import { radii, spacing } from '../styles';

const SKELETON_CARD_COUNT = 4;

export function HistoryScreen({ navigation, route: { params } }: ScreenProps<'History'>) {
  const routeId = params?.routeId;
  const { t } = useTranslation(['library', 'common']);
  const { formatDay } = useFormatter();
  const query = useHistory(routeId);
  const entries = query.data ?? [];

  function openAnalysis(entry: HistoryEntry) {
    const analysisId = entry.isCurrent ? undefined : entry.id;
    navigation.navigate('RouteDetail', { routeId: entry.routeId, analysisId });
  }

  function renderEntry({ item: entry, index }: { item: HistoryEntry; index: number }) {
    const newerEntry = entries[index - 1];
    const startsDay = !newerEntry || !dayjs(entry.createdAt).isSame(newerEntry.createdAt, 'day');
    return (
      <View style={styles.group}>
        {startsDay && <SectionTitle title={formatDay(entry.createdAt)} />}
        <HistoryCard entry={entry} showsRouteName={!routeId} onPress={() => openAnalysis(entry)} />
      </View>
    );
  }

  return (
    <Screen title={t('common:screens.history')} layout="fixed" testID="history-screen">
      <PagedList
        query={query}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        bottomPadding={useBottomPadding()}
        header={
          <View style={styles.group}>
            {routeId && entries[0] ? (
              <Text variant="routeTitle" style={styles.routeName}>
                {entries[0].routeName}
              </Text>
            ) : null}
            {query.data && <OfflineBanner message={t('history.offline')} style={styles.banner} />}
          </View>
        }
        skeleton={<HistorySkeleton />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={
              routeId
                ? {
                    label: t('history.openRoute'),
                    onPress: () => navigation.popTo('RouteDetail', { routeId }),
                  }
                : {
                    label: t('actions.import'),
                    icon: 'plus',
                    onPress: () => navigation.replace('Import'),
                  }
            }
            testID="empty-history"
          />
        }
      />
    </Screen>
  );
}

function HistorySkeleton() {
  return (
    <>
      <Skeleton width="25%" height={18} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_value, index) => (
        <Skeleton key={index} height={92} radius={radii.card} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  routeName: { marginBottom: spacing.sm },
  banner: { marginVertical: spacing.xs },
});
