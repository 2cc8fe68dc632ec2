import type { HistoryPage, Route, RoutePage } from './api.gen';
import { apiClient } from './client';
import { ignoreNotFound } from './errors';
import type { PageRequest } from './pagination';
import type { RouteFilter } from './queryKeys';

export async function fetchRoutes(
  params: RouteFilter & PageRequest,
  signal?: AbortSignal,
): Promise<RoutePage> {
  const { data } = await apiClient.get<RoutePage>('/routes', { params, signal });
  return data;
}

/** Lists the analyses of `routeId`, or of every route without it, newest first. */
export async function fetchHistory(
  { routeId, ...params }: PageRequest & { routeId?: string },
  signal?: AbortSignal,
): Promise<HistoryPage> {
  const path = routeId ? `/routes/${routeId}/analyses` : '/analyses';
  const { data } = await apiClient.get<HistoryPage>(path, { params, signal });
  return data;
}

export async function renameRoute(routeId: string, name: string): Promise<Route> {
  const { data } = await apiClient.patch<Route>(`/routes/${routeId}`, { name });
  return data;
}

/** A null `listId` removes the route from its list. */
export async function moveRoute(routeId: string, listId: string | null): Promise<void> {
  await apiClient.put(`/routes/${routeId}/list`, { listId });
}

export async function deleteRoute(routeId: string): Promise<void> {
  await apiClient.delete(`/routes/${routeId}`).catch(ignoreNotFound);
}
