import { CommonActions, StackActions, type NavigationState } from '@react-navigation/native';

import type { SignedInParamList } from './types';

/**
 * Replaces the top screen with the route's detail. When the stack has one already, it returns
 * there instead, to the current analysis. `popTo` would also accept another route's detail.
 */
export function createRouteDetailAction(state: NavigationState, routeId: string) {
  const index = state.routes.findIndex(
    ({ name, params }) =>
      name === 'RouteDetail' && (params as SignedInParamList['RouteDetail']).routeId === routeId,
  );
  const detail = state.routes[index];
  if (!detail) {
    return StackActions.replace('RouteDetail', { routeId });
  }
  const routes = [...state.routes.slice(0, index), { ...detail, params: { routeId } }];
  return CommonActions.reset({ ...state, index, routes });
}
