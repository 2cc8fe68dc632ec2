import type { DiscoveredRoutePage } from './api.gen';
import { apiClient } from './client';
import type { PageRequest } from './pagination';
import type { DiscoverFilter } from './queryKeys';

export async function fetchDiscoveredRoutes(
  { bbox, near, distance, gain, ...scalarParams }: DiscoverFilter & PageRequest,
  signal?: AbortSignal,
): Promise<DiscoveredRoutePage> {
  const params = {
    ...scalarParams,
    bbox: bbox.join(),
    near: near?.join(),
    distance: distance?.join(),
    gain: gain?.join(),
  };
  const { data } = await apiClient.get<DiscoveredRoutePage>('/discover', { params, signal });
  return data;
}
