import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { OfflineBanner } from '../common';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { HazardList } from '../hazards/HazardList';
import { NoticeList } from '../hazards/NoticeList';
import { WeatherCard } from '../weather/WeatherCard';
import { CheckedSources } from './CheckedSources';
import { RoadShares } from './RoadShares';
import { CoverageBanner } from './RouteBanners';
import { RouteStats } from './RouteStats';
import type { RouteSelection } from './useRouteSelection';

interface RouteReportProps {
  route: Route;
  selection: RouteSelection;
  /** Says how current the analysis is. */
  statusBanner: ReactNode;
}

/** Everything under the heading of Route Detail's panel. */
export function RouteReport({ route, selection, statusBanner }: RouteReportProps) {
  const { t } = useTranslation('route');
  const { analysis } = route;
  return (
    <>
      <RouteStats route={route} />
      <OfflineBanner message={t('banners.offline')} />
      {statusBanner}
      {analysis && <CoverageBanner analysis={analysis} />}
      <View style={styles.profile}>
        <ElevationProfile route={route} {...selection.profileInteraction} />
      </View>
      {analysis && (
        <>
          <WeatherCard route={route} />
          <HazardList
            analysis={analysis}
            selectedHazardId={selection.hazardId}
            onHazardPress={selection.selectHazard}
          />
          <NoticeList notices={analysis.notices} onNoticePress={selection.selectStretch} />
          <RoadShares analysis={analysis} />
        </>
      )}
      <CheckedSources route={route} />
    </>
  );
}

const styles = StyleSheet.create({
  // The chart has its own top margin, for pins.
  profile: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
