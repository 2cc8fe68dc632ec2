import { RideThroughSkeleton } from '../components/rideThrough/RideThroughSkeleton';
import { RideThroughView } from '../components/rideThrough/RideThroughView';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import type { ScreenProps } from '../navigation/types';

export function RideThroughScreen({ route: { params } }: ScreenProps<'RideThrough'>) {
  return (
    <RouteMapScreen
      {...params}
      skeleton={<RideThroughSkeleton />}
      backKind="close"
      testID="ride-through-screen"
    >
      {route => <RideThroughView route={route} />}
    </RouteMapScreen>
  );
}
