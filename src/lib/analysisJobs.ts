import { useSessionStore } from '../stores/session';
import type { AnalysisProgress, AnalysisRequest } from './api.gen';
import { apiClient } from './client';
import { IDEMPOTENCY_HEADER } from './idempotency';

const BEARER_SUBPROTOCOL = 'bearer';

/** Rejects with 402 `quota_exceeded`. A repeat of an accepted `idempotencyKey` costs nothing. */
export async function requestAnalysis(
  routeId: string,
  idempotencyKey: string,
  request: AnalysisRequest = {},
): Promise<AnalysisProgress> {
  const { data } = await apiClient.post<AnalysisProgress>(`/routes/${routeId}/analyse`, request, {
    headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
  });
  return data;
}

export async function fetchProgress(
  routeId: string,
  signal?: AbortSignal,
): Promise<AnalysisProgress> {
  const { data } = await apiClient.get<AnalysisProgress>(`/routes/${routeId}/progress`, { signal });
  return data;
}

interface ProgressListener {
  onProgress: (progress: AnalysisProgress) => void;
  /** Called when the socket fails, or when the server closes it after the last state. */
  onClose: () => void;
}

/** Returns the unsubscribe function. */
export function subscribeToProgress(
  routeId: string,
  { onProgress, onClose }: ProgressListener,
): () => void {
  const httpUrl = apiClient.getUri({ url: `/routes/${routeId}/progress/socket` });
  const { token } = useSessionStore.getState();
  const socket = new WebSocket(
    httpUrl.replace(/^http/, 'ws'),
    token ? [BEARER_SUBPROTOCOL, token] : [],
  );
  socket.onmessage = ({ data }) => onProgress(JSON.parse(data));
  socket.onclose = onClose;
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
