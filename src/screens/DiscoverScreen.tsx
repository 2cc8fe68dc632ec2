import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { QueryState, Screen, Skeleton } from '../components/common';
import { DiscoverList } from '../components/discover/DiscoverList';
import { DiscoverMap } from '../components/discover/DiscoverMap';
import { FilterBar } from '../components/discover/FilterBar';
import { useEmptyResult } from '../components/discover/useEmptyResult';
import { RouteCardSkeleton, RouteListSkeleton } from '../components/routes/RouteCard';
import { ViewModeSwitch, type ViewMode } from '../components/discover/ViewModeSwitch';
import { useDiscoverCamera } from '../hooks/useDiscoverCamera';
import { useDiscoveredRoutes } from '../hooks/useDiscoveredRoutes';
import { createStyles, spacing } from '../styles';
import { hasActiveFilter, NO_FILTERS } from '../utils/discoverFilters';

export function DiscoverScreen() {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const [viewMode, setViewMode] = useState<ViewMode>('map');
  const [filters, setFilters] = useState(NO_FILTERS);
  const discoverCamera = useDiscoverCamera();
  const { camera, position, location, initialCameraQuery, nearestSearch } = discoverCamera;
  const query = useDiscoveredRoutes(position, filters);
  const emptyResult = useEmptyResult({
    isFiltered: hasActiveFilter(filters),
    onClearFilters: () => setFilters(NO_FILTERS),
    nearestSearch,
  });

  return (
    <Screen
      title={t('common:screens.discover')}
      layout="fixed"
      headerAccessory={<ViewModeSwitch value={viewMode} onChange={setViewMode} />}
      testID="discover-screen"
    >
      <FilterBar filters={filters} onChange={setFilters} />
      <QueryState
        query={{ ...initialCameraQuery, data: camera ?? undefined }}
        skeleton={<DiscoverSkeleton viewMode={viewMode} />}
      >
        {() => (
          <View style={styles.content}>
            {/* The map stays mounted under the list, so that it keeps its position and selection. */}
            <View
              aria-hidden={viewMode === 'list'}
              // Otherwise each change of `aria-hidden` detaches the native map to reparent it.
              collapsable={false}
              style={styles.content}
            >
              <DiscoverMap
                discoverCamera={discoverCamera}
                query={query}
                emptyResult={emptyResult}
                isVisible={viewMode === 'map'}
              />
            </View>
            {viewMode === 'list' && (
              <View style={styles.list}>
                <DiscoverList
                  query={query}
                  riderPosition={location.fix}
                  emptyResult={emptyResult}
                />
              </View>
            )}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

function DiscoverSkeleton({ viewMode }: { viewMode: ViewMode }) {
  const { height } = useWindowDimensions();
  const styles = useStyles();
  return (
    <>
      {viewMode === 'map' && <Skeleton height={height / 2} radius={0} />}
      <View style={styles.skeleton}>
        {viewMode === 'map' ? <RouteCardSkeleton /> : <RouteListSkeleton />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.screen },
  content: { flex: 1 },
  list: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
