import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { usePendingImports } from '../hooks/usePendingImports';
import { ApiError } from '../lib/errors';
import { invalidateAnalysedRoute, invalidateKeys } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';
import { useServices } from '../services';
import { showToast } from '../stores/toast';
import { getImportName, type PendingImport } from './importQueue';
import { useOfflineStorage } from './OfflineProvider';
import { sendPendingImport } from './sendPendingImport';

const RETRY_INTERVAL_MS = 30_000;
const MUTATION_KEY = ['pendingImportUpload'];

/** Sends the pending imports whenever the app is online, oldest first. Mounted once. */
export function usePendingImportUpload() {
  const isOnline = useIsOnline();
  const waitingCount = usePendingImports().filter(({ rejection }) => !rejection).length;
  const { mutate: sendImports } = useSendImports();

  useEffect(() => {
    if (isOnline && waitingCount > 0) {
      sendImports();
      const timer = setInterval(() => sendImports(), RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isOnline, waitingCount, sendImports]);
}

export function useIsSendingImports(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

function useSendImports() {
  const { t } = useTranslation('library');
  const { files } = useServices();
  const { importQueue } = useOfflineStorage();
  const queryClient = useQueryClient();

  async function sendImport(pendingImport: PendingImport) {
    try {
      const routeId = await sendPendingImport(files, importQueue, pendingImport);
      if (routeId) {
        showToast({ message: t('pending.sent', { name: getImportName(pendingImport) }) });
        void invalidateKeys(queryClient, [queryKeys.routeLists]);
        await invalidateAnalysedRoute(queryClient, routeId);
      }
    } catch (error) {
      // The import stays queued. A server error for one file must not block the others.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    } finally {
      await queryClient.invalidateQueries({ queryKey: queryKeys.pendingImports });
    }
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Runs in one scope never overlap, and each reads the queue afresh.
    scope: { id: 'pendingImportUpload' },
    meta: { handlesErrors: true },
    async mutationFn() {
      for (const pendingImport of await importQueue.listImports()) {
        if (!pendingImport.rejection) {
          await sendImport(pendingImport);
        }
      }
    },
  });
}
