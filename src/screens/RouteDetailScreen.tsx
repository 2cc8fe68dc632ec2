import { RouteDetailSkeleton } from '../components/routeDetail/RouteDetailSkeleton';
import { RouteDetailView } from '../components/routeDetail/RouteDetailView';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import type { ScreenProps } from '../navigation/types';

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>) {
  return (
    <RouteMapScreen {...params} skeleton={<RouteDetailSkeleton />} testID="route-detail-screen">
      {route => (
        <RouteDetailView
          // A new analysis may have another track, so the selection and the camera start afresh.
          key={route.analysis?.id ?? route.id}
          route={route}
          pastAnalysisId={params.analysisId}
        />
      )}
    </RouteMapScreen>
  );
}
