import type { Route } from './api.gen';
import { apiClient } from './client';

export async function fetchRoute(routeId: string, signal?: AbortSignal): Promise<Route> {
  const { data } = await apiClient.get<Route>(`/routes/${routeId}`, { signal });
  return data;
}

/** Returns the route with the track, score and hazards that it had in that analysis. */
export async function fetchAnalysis(analysisId: string, signal?: AbortSignal): Promise<Route> {
  const { data } = await apiClient.get<Route>(`/analyses/${analysisId}`, { signal });
  return data;
}
