import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Hazard, Route } from '../../lib/api.gen';
import { Banner } from '../common';
import { HazardList } from '../hazards/HazardList';
import { MapPanel } from '../map/MapPanel';
import { RouteMap } from '../map/RouteMap';
import { useComparisonCaveats } from '../routeDetail/useComparisonCaveats';

interface RemainingHazardsProps {
  route: Route;
  onHazardPress: (hazard: Hazard) => void;
}

/** Shown when a re-analysis no longer has the hazard that the rider came for. */
export function RemainingHazards({ route, onHazardPress }: RemainingHazardsProps) {
  const { t } = useTranslation('explore');
  const { top } = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const { analysis } = route;
  const caveats = useComparisonCaveats(analysis);
  return (
    <>
      <RouteMap
        route={route}
        insets={{ top, bottom: panelHeight }}
        onHazardPress={onHazardPress}
        style={StyleSheet.absoluteFill}
      />
      <MapPanel onHeightChange={setPanelHeight}>
        <Banner
          icon="information-outline"
          tone={caveats.length > 0 ? 'warning' : 'accent'}
          title={t('alternatives.hazardGone')}
          message={caveats.join(' · ')}
          testID="hazard-gone"
        />
        {analysis && <HazardList analysis={analysis} onHazardPress={onHazardPress} />}
      </MapPanel>
    </>
  );
}
