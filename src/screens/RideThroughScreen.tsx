import { RideThroughView } from '../components/rideThrough/RideThroughView';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import type { ScreenProps } from '../navigation/types';

export function RideThroughScreen({ route: { params } }: ScreenProps<'RideThrough'>) {
  return (
    <RouteMapScreen {...params} testID="ride-through-screen">
      {route => <RideThroughView route={route} />}
    </RouteMapScreen>
  );
}
