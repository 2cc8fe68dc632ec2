import type { RouteList, RouteListPage } from './api.gen';
import { apiClient } from './client';
import { ignoreNotFound } from './errors';

export async function fetchRouteLists(signal?: AbortSignal): Promise<RouteList[]> {
  const { data } = await apiClient.get<RouteListPage>('/lists', { signal });
  return data.items;
}

export async function createRouteList(name: string): Promise<RouteList> {
  const { data } = await apiClient.post<RouteList>('/lists', { name });
  return data;
}

export async function renameRouteList(listId: string, name: string): Promise<RouteList> {
  const { data } = await apiClient.patch<RouteList>(`/lists/${listId}`, { name });
  return data;
}

export async function reorderRouteLists(lists: RouteList[]): Promise<void> {
  await apiClient.put('/lists/order', { ids: lists.map(list => list.id) });
}

/** The list's routes stay in the library. */
export async function deleteRouteList(listId: string): Promise<void> {
  await apiClient.delete(`/lists/${listId}`).catch(ignoreNotFound);
}
