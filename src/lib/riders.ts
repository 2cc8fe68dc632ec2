import type { Rider, RiderPage, RoutePage } from './api.gen';
import { apiClient } from './client';
import type { PageRequest } from './pagination';

export type RiderListKind = 'followers' | 'following' | 'blocked';

export async function fetchRider(riderId: string, signal?: AbortSignal): Promise<Rider> {
  const { data } = await apiClient.get<Rider>(`/riders/${riderId}`, { signal });
  return data;
}

export async function fetchRiderRoutes(
  { riderId, ...params }: PageRequest & { riderId: string },
  signal?: AbortSignal,
): Promise<RoutePage> {
  const { data } = await apiClient.get<RoutePage>(`/riders/${riderId}/routes`, { params, signal });
  return data;
}

/** The blocked riders are always the signed-in user's, whatever `riderId` is. */
export async function fetchRiderList(
  { riderId, kind, ...params }: PageRequest & { riderId: string; kind: RiderListKind },
  signal?: AbortSignal,
): Promise<RiderPage> {
  const path = kind === 'blocked' ? '/blocks' : `/riders/${riderId}/${kind}`;
  const { data } = await apiClient.get<RiderPage>(path, { params, signal });
  return data;
}

export async function updateFollow({ id, isFollowed }: Pick<Rider, 'id' | 'isFollowed'>) {
  await (isFollowed
    ? apiClient.post('/follows', { followeeId: id })
    : apiClient.delete(`/follows/${id}`));
}

export async function updateBlock({ id, isBlocked }: Pick<Rider, 'id' | 'isBlocked'>) {
  await (isBlocked
    ? apiClient.post('/blocks', { riderId: id })
    : apiClient.delete(`/blocks/${id}`));
}
