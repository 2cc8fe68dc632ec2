import type { User, UserUpdate } from './api.gen';
import { apiClient } from './client';

export async function fetchUser(signal?: AbortSignal): Promise<User> {
  const { data } = await apiClient.get<User>('/me', { signal });
  return data;
}

export async function updateUser(update: UserUpdate): Promise<User> {
  const { data } = await apiClient.patch<User>('/me', update);
  return data;
}

export async function submitReceipt(receipt: string): Promise<User> {
  const { data } = await apiClient.post<User>('/me/subscription', { receipt });
  return data;
}

/** Returns the JSON document as the server wrote it. */
export async function fetchUserData(): Promise<string> {
  const { data } = await apiClient.get<string>('/me/export', { responseType: 'text' });
  return data;
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete('/me');
}
