import { screen } from '@testing-library/react-native';

import type { Route } from '../src/lib/api.gen';
import type { MapViewProps } from '../src/services';
import { apiStub } from './apiStub';
import { FakeMapView } from './fakeServices';
import { advanceTime, type SignedInOptions } from './render';
import { navigateTo, renderSignedInApp } from './renderApp';

export async function openRouteScreen(
  name: 'RouteDetail' | 'RideThrough' | 'Alternatives',
  route: Route,
  { hazardId, ...options }: SignedInOptions & { hazardId?: string } = {},
) {
  apiStub.onGet(`/routes/${route.id}`).reply(200, route);
  const app = await renderSignedInApp(options);
  await navigateTo(name, { routeId: route.id, hazardId });
  await advanceTime();
  return app;
}

/** The props of the topmost screen's map. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.props as Required<MapViewProps>;
}
