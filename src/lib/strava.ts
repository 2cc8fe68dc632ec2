import type {
  ImportPreview,
  Route,
  StravaAuthorization,
  StravaConnection,
  StravaGrant,
  StravaRoutePage,
} from './api.gen';
import { apiClient } from './client';
import { hasErrorCode, type ApiError } from './errors';
import { IDEMPOTENCY_HEADER } from './idempotency';
import type { ImportOptions } from './imports';

export async function fetchStravaConnection(signal?: AbortSignal): Promise<StravaConnection> {
  const { data } = await apiClient.get<StravaConnection>('/strava/connection', { signal });
  return data;
}

/** Returns the address of the consent page, which works once and only for this user. */
export async function createConsentUrl(): Promise<string> {
  const { data } = await apiClient.post<StravaAuthorization>('/strava/authorizations');
  return data.url;
}

export async function connectStrava(grant: StravaGrant): Promise<void> {
  await apiClient.put('/strava/connection', grant);
}

export async function disconnectStrava(params: { deleteRoutes: boolean }): Promise<void> {
  await apiClient.delete('/strava/connection', { params });
}

export async function fetchStravaRoutes(
  params: { search?: string; cursor?: string },
  signal?: AbortSignal,
): Promise<StravaRoutePage> {
  const { data } = await apiClient.get<StravaRoutePage>('/strava/routes', { params, signal });
  return data;
}

export async function fetchStravaPreview(
  stravaRouteId: string,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const path = `/strava/routes/${stravaRouteId}/preview`;
  const { data } = await apiClient.get<ImportPreview>(path, { signal });
  return data;
}

export async function importStravaRoute(
  stravaRouteId: string,
  { idempotencyKey, ...body }: ImportOptions,
): Promise<Route> {
  const { data } = await apiClient.post<Route>(`/strava/routes/${stravaRouteId}/import`, body, {
    headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
  });
  return data;
}

/** True when the rider has to connect again. */
export function isStravaAccessError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'strava_access_revoked') || hasErrorCode(error, 'strava_not_linked');
}
