import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnalysisConfirmSheet } from '../components/analysis/AnalysisConfirmSheet';
import {
  Button,
  OfflineBanner,
  PagedList,
  Screen,
  SearchField,
  useToastClearance,
  type ButtonProps,
} from '../components/common';
import { CacheStatus } from '../components/library/CacheStatus';
import { EditListsSheet } from '../components/library/EditListsSheet';
import { HistoryButton } from '../components/library/HistoryButton';
import { LibraryEmptyState } from '../components/library/LibraryEmptyState';
import { LibraryRouteCard } from '../components/library/LibraryRouteCard';
import { LibraryToolbar, SortSheet } from '../components/library/LibraryToolbar';
import { ListChips } from '../components/library/ListChips';
import { PendingImportList } from '../components/library/PendingImportList';
import { RouteCardMenu, type RouteCardMenuState } from '../components/library/RouteCardMenu';
import { SavedLinkCard } from '../components/library/SavedLinkCard';
import { RouteListSkeleton } from '../components/routes/RouteCard';
import { useLibraryRoutes, useRefreshLibrary, useRouteCount } from '../hooks/useLibrary';
import { useLibraryFilter } from '../hooks/useLibraryFilter';
import { usePendingImports } from '../hooks/usePendingImports';
import { useRouteLists } from '../hooks/useRouteLists';
import { useStartAnalysis } from '../hooks/useStartAnalysis';
import { selectVisibleImports } from '../offline/routeFilter';
import { useWikilocLinksStore } from '../stores/wikilocLinks';
import { sizes, spacing } from '../styles';

const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.lg;

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const lists = useRouteLists().data ?? [];
  const { filter, searchText, setSearchText, setListId, setSort } = useLibraryFilter(lists);
  const query = useLibraryRoutes(filter);
  const routes = query.data ?? [];
  const routeCount = useRouteCount();
  const pendingImports = selectVisibleImports(usePendingImports(), routes, filter);
  const { savedLinks } = useWikilocLinksStore();
  const visibleLinks = filter.search || filter.listId ? [] : savedLinks;
  const refreshLibrary = useRefreshLibrary();
  const { startAnalysis, isStarting, confirmation } = useStartAnalysis();
  const [routeMenu, setRouteMenu] = useState<RouteCardMenuState>();
  const [openSheet, setOpenSheet] = useState<'sort' | 'lists' | null>(null);

  if (openSheet === 'lists' && lists.length === 0) {
    setOpenSheet(null);
  }

  const mayHaveRoutes = routeCount === undefined ? !query.isError : routeCount > 0;
  const hasFilters = mayHaveRoutes || lists.length > 0 || searchText !== '';
  const isEmpty = query.data?.length === 0 && pendingImports.length + visibleLinks.length === 0;
  const importAction: ButtonProps = {
    label: t('actions.import'),
    icon: 'plus',
    onPress: () => navigation.navigate('Import', { listId: filter.listId }),
    testID: 'import-button',
  };
  useToastClearance(isEmpty ? 0 : FLOATING_BUTTON_CLEARANCE);

  return (
    <Screen
      title={t('common:screens.library')}
      layout="fixed"
      headerAccessory={<HistoryButton />}
      testID="library-screen"
    >
      {hasFilters && (
        <View style={styles.filters}>
          <SearchField
            placeholder={t('search.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
            testID="library-search"
          />
          <ListChips
            lists={lists}
            routeCount={routeCount}
            selectedListId={filter.listId}
            onSelect={setListId}
          />
        </View>
      )}
      <PagedList
        scrollResetKey={JSON.stringify(filter)}
        query={query}
        keyExtractor={route => route.id}
        renderItem={({ item: route }) => (
          <LibraryRouteCard
            route={route}
            onOpenMenu={() => setRouteMenu({ route, openSheet: 'actions' })}
            onAnalyse={() => startAnalysis(route)}
            isAnalyseDisabled={isStarting}
          />
        )}
        header={
          <>
            {query.data && (
              <OfflineBanner
                message={t('offlineMessage')}
                style={hasFilters ? styles.bannerAboveToolbar : styles.banner}
              />
            )}
            {hasFilters && (
              <LibraryToolbar
                sort={filter.sort}
                hasLists={lists.length > 0}
                onOpenSheet={setOpenSheet}
              />
            )}
            {visibleLinks.map(link => (
              <SavedLinkCard key={link.trailId} link={link} />
            ))}
            <PendingImportList pendingImports={pendingImports} />
          </>
        }
        footer={<CacheStatus />}
        skeleton={<RouteListSkeleton />}
        emptyState={
          isEmpty && (
            <LibraryEmptyState
              filter={filter}
              importAction={importAction}
              onClearSearch={() => setSearchText('')}
              onClearList={() => setListId(undefined)}
            />
          )
        }
        bottomPadding={isEmpty ? 0 : FLOATING_BUTTON_CLEARANCE + spacing.lg}
        onRefresh={refreshLibrary}
        testID="library-list"
      />
      {!isEmpty && <Button {...importAction} isFloating style={styles.importButton} />}
      {routeMenu && (
        <RouteCardMenu {...routeMenu} onChange={setRouteMenu} onAnalyse={startAnalysis} />
      )}
      <SortSheet
        isOpen={openSheet === 'sort'}
        onClose={() => setOpenSheet(null)}
        value={filter.sort}
        onChange={setSort}
      />
      <EditListsSheet
        lists={lists}
        isOpen={openSheet === 'lists'}
        onClose={() => setOpenSheet(null)}
      />
      <AnalysisConfirmSheet {...confirmation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  banner: { marginTop: spacing.xs, marginBottom: spacing.md },
  bannerAboveToolbar: { marginTop: spacing.sm },
  importButton: { position: 'absolute', right: spacing.screen, bottom: spacing.lg },
});
