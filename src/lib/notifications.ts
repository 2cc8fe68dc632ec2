import type { NotificationPage } from './api.gen';
import { apiClient } from './client';
import type { PageRequest } from './pagination';

export async function fetchNotifications(
  params: PageRequest,
  signal?: AbortSignal,
): Promise<NotificationPage> {
  const { data } = await apiClient.get<NotificationPage>('/me/notifications', { params, signal });
  return data;
}

export async function deleteNotification({ id }: { id: string }): Promise<void> {
  await apiClient.delete(`/me/notifications/${id}`);
}
