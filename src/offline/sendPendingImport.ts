import { HttpStatusCode } from 'axios';

import { i18n } from '../i18n';
import { requestAnalysis } from '../lib/analysisJobs';
import { ApiError, isTransientError } from '../lib/errors';
import { uploadRoute } from '../lib/imports';
import type { Files } from '../services';
import { useSessionStore } from '../stores/session';
import type { ImportQueue, PendingImport } from './importQueue';

/**
 * Uploads `pendingImport`, requests its analysis and removes it from `queue`. Both requests carry
 * its idempotency key, so calling this again after any failure repeats no effect. Resolves with the
 * route's id, or with undefined when the import was rejected or must not be sent.
 */
export async function sendPendingImport(
  files: Files,
  queue: ImportQueue,
  pendingImport: PendingImport,
): Promise<string | undefined> {
  const routeId = pendingImport.routeId ?? (await uploadFile(files, queue, pendingImport));
  if (!routeId || !(await canSend(queue, pendingImport))) {
    return undefined;
  }
  try {
    await requestAnalysis(routeId, pendingImport.idempotencyKey);
  } catch (error) {
    // After a refusal, as for quota, the route's own card offers the analysis.
    if (!isRefusal(error)) {
      throw error;
    }
  }
  await queue.removeImport(pendingImport);
  return routeId;
}

async function uploadFile(files: Files, queue: ImportQueue, pendingImport: PendingImport) {
  // On a phone, the upload of a missing file fails like a lost connection, and so would never end.
  if (!(await files.exists(pendingImport.file.path))) {
    const rejection = { code: 'file_missing', message: i18n.t('library:pending.fileMissing') };
    await queue.updateImport({ ...pendingImport, rejection });
    return undefined;
  }
  if (!(await canSend(queue, pendingImport))) {
    return undefined;
  }
  try {
    const route = await uploadRoute(files, pendingImport);
    await queue.updateImport({ ...pendingImport, routeId: route.id });
    return route.id;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const { code, message } = error;
    await queue.updateImport({ ...pendingImport, rejection: { code, message } });
    return undefined;
  }
}

/** During an earlier request, the rider may have removed the import or changed account. */
async function canSend(queue: ImportQueue, pendingImport: PendingImport): Promise<boolean> {
  const isQueued = await queue.hasImport(pendingImport);
  const { token, user } = useSessionStore.getState();
  return isQueued && token !== null && user?.id === queue.userId;
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== HttpStatusCode.Unauthorized &&
    !isTransientError(error)
  );
}
