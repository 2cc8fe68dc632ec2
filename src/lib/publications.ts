import type {
  PublicationPreview,
  PublicationRequest,
  PublishedRoute,
  RatingResult,
  Route,
} from './api.gen';
import { apiClient } from './client';
import { ignoreNotFound } from './errors';

export async function fetchPublicationPreview(
  routeId: string,
  hidesEnds: boolean,
  signal?: AbortSignal,
): Promise<PublicationPreview> {
  const path = `/routes/${routeId}/publication-preview`;
  const { data } = await apiClient.post<PublicationPreview>(path, { hidesEnds }, { signal });
  return data;
}

/** Creates or updates the public copy of an own route. */
export async function publishRoute(
  routeId: string,
  request: PublicationRequest,
): Promise<PublishedRoute> {
  const { data } = await apiClient.post<PublishedRoute>(`/routes/${routeId}/publish`, request);
  return data;
}

/** `routeId` is that of the own route or of its public copy. */
export async function unpublishRoute(routeId: string): Promise<void> {
  await apiClient.delete(`/routes/${routeId}/publish`).catch(ignoreNotFound);
}

export async function copyPublicRoute(routeId: string): Promise<Route> {
  const { data } = await apiClient.post<Route>(`/routes/${routeId}/copy`);
  return data;
}

export async function rateRoute(routeId: string, stars: number): Promise<RatingResult> {
  const { data } = await apiClient.post<RatingResult>(`/routes/${routeId}/rating`, { stars });
  return data;
}
