import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionError, getErrorMessage } from '../../lib/errors';
import { spacing, useTheme } from '../../styles';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';
import { useRefreshControl } from './useRefreshControl';

/** With it on, an item added at the top would appear above the visible area. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'testID'> {
  /** An infinite query whose `select` flattens the pages. */
  query: UseInfiniteQueryResult<Item[]>;
  keyExtractor: (item: Item) => string;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Shown in every state. Without one, a loaded list gets an offline banner. */
  header?: ReactElement;
  /** Follows the last item of the last page. */
  footer?: ReactNode;
  bottomPadding?: number;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  /** What pulling down does. Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A list that loads further pages while it scrolls, with all its states and pull to refresh. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  header,
  footer,
  bottomPadding = spacing.lg,
  scrollResetKey,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  const padding = { paddingHorizontal: spacing.screen, paddingBottom: bottomPadding };
  const scrollProps = {
    refreshControl: useRefreshControl(onRefresh),
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  } as const;
  const listHeader = (
    <>
      {header ?? (query.data && <OfflineBanner style={styles.banner} />)}
      {query.isRefetchError && <RefreshFailure error={query.error} onRetry={onRefresh} />}
    </>
  );

  if (!query.data?.length) {
    // Another filter's empty result says nothing about this one.
    const data = query.isPlaceholderData ? undefined : query.data;
    return (
      <ScrollView {...scrollProps} contentContainerStyle={[styles.stateContent, padding]}>
        {listHeader}
        <QueryState query={{ ...query, data }} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      {...scrollProps}
      {...listProps}
      data={query.data}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={() => query.hasNextPage && loadNextPage(query)}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.hasNextPage ? <NextPageState query={query} /> : footer}
        </View>
      }
    />
  );
}

/** Waits for a running refetch, because cancelling it would leave the loaded pages out of date. */
async function loadNextPage(query: UseInfiniteQueryResult) {
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageState({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isPaused) {
    return <OfflineBanner message={t('offline.message')} />;
  }
  return query.isFetchNextPageError && !query.isFetching ? (
    <FailureBanner error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    <ActivityIndicator accessible accessibilityLabel={t('loading')} color={colors.link} />
  );
}

interface FailureProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Offline, the header's banner gives the reason. */
function RefreshFailure(props: FailureProps) {
  return props.error instanceof ConnectionError ? null : (
    <>
      <FailureBanner {...props} />
      <ItemSeparator />
    </>
  );
}

function FailureBanner({ error, onRetry }: FailureProps) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-outline"
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: () => onRetry() }}
      testID="list-error"
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
  banner: { marginBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.lg },
});
