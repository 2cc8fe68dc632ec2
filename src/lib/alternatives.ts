import type { AlternativePage, Route } from './api.gen';
import { apiClient } from './client';

export async function fetchAlternatives(hazardId: string, signal?: AbortSignal) {
  const { data } = await apiClient.get<AlternativePage>(`/hazards/${hazardId}/alternatives`, {
    signal,
  });
  return data;
}

export async function applyAlternative(alternativeId: string): Promise<Route> {
  const { data } = await apiClient.post<Route>(`/alternatives/${alternativeId}/apply`);
  return data;
}

export async function undoDetour(routeId: string): Promise<Route> {
  const { data } = await apiClient.post<Route>(`/routes/${routeId}/undo-detour`);
  return data;
}
