import type { CommentPage, CommentRequest, CreatedComment } from './api.gen';
import { apiClient } from './client';
import { ignoreNotFound } from './errors';
import { IDEMPOTENCY_HEADER } from './idempotency';
import type { PageRequest } from './pagination';

export async function fetchComments(
  { routeId, ...params }: PageRequest & { routeId: string },
  signal?: AbortSignal,
): Promise<CommentPage> {
  const path = `/routes/${routeId}/comments`;
  const { data } = await apiClient.get<CommentPage>(path, { params, signal });
  return data;
}

export async function createComment(
  request: CommentRequest,
  idempotencyKey: string,
): Promise<CreatedComment> {
  const { data } = await apiClient.post<CreatedComment>('/comments', request, {
    headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
  });
  return data;
}

export async function deleteComment({ id }: { id: string }): Promise<void> {
  await apiClient.delete(`/comments/${id}`).catch(ignoreNotFound);
}
