import type { Files, LocalFile } from '../services';
import type { ImportPreview, Route, RouteUpload } from './api.gen';
import { apiClient } from './client';
import { IDEMPOTENCY_HEADER } from './idempotency';

/** The slowest uplink on which the largest file arrives within the server's two minutes. */
const MIN_UPLOAD_BYTES_PER_MS = 90;

export interface ImportOptions extends Omit<RouteUpload, 'file'> {
  /** The same for every attempt at one import, so that a repeat creates no second route. */
  idempotencyKey: string;
}

export interface FileImport extends ImportOptions {
  file: LocalFile;
  /** Shown while the import is pending, and never sent: the server chooses a better name. */
  provisionalName?: string;
}

/** The server parses the file and stores nothing. */
export async function fetchFilePreview(
  files: Files,
  file: LocalFile,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const form = new FormData();
  await files.appendToForm(form, 'file', file);
  const { data } = await apiClient.postForm<ImportPreview>('/imports/preview', form, {
    signal,
    timeout: calculateUploadTimeoutMs(file),
  });
  return data;
}

/** Creates a pending route. It uses no quota until `requestAnalysis`. */
export async function uploadRoute(
  files: Files,
  { file, bikeType, name, listId, idempotencyKey }: FileImport,
): Promise<Route> {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries({ bikeType, name, listId })) {
    if (value) {
      form.append(fieldName, value);
    }
  }
  await files.appendToForm(form, 'file', file);
  const { data } = await apiClient.postForm<Route>('/routes', form, {
    headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
    timeout: calculateUploadTimeoutMs(file),
  });
  return data;
}

function calculateUploadTimeoutMs({ sizeBytes }: LocalFile): number {
  return Math.max(apiClient.defaults.timeout ?? 0, Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_MS));
}
