import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '../services';
import { INCOMING_DIRECTORY, SHARED_DIRECTORY } from '../services/files';
import { useSessionStore } from '../stores/session';
import { createFileCache, type FileCache } from './fileCache';
import { createImportQueue, type ImportQueue } from './importQueue';

interface OfflineStorage {
  cache: FileCache;
  importQueue: ImportQueue;
}

const OfflineContext = createContext<OfflineStorage | null>(null);

/**
 * Provides what the phone stores for `userId`, and erases it on sign-out and account deletion. A
 * session that the server rejected keeps its user, and therefore its data. If another account signs
 * in then, only the pending imports stay, because they cannot be downloaded again.
 */
export function OfflineProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const services = useServices();
  const [storage] = useState(() => ({
    cache: createFileCache(services, userId),
    importQueue: createImportQueue(services, userId),
  }));

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (!user) {
          Promise.all([
            storage.cache.clear(),
            storage.importQueue.clear(),
            services.files.remove(INCOMING_DIRECTORY),
            services.files.remove(SHARED_DIRECTORY),
          ]).catch(error => services.crashReporter.captureError(error));
        } else if (user.id !== userId) {
          storage.cache.clear().catch(error => services.crashReporter.captureError(error));
        }
      }),
    [services, storage, userId],
  );

  return <OfflineContext value={storage}>{children}</OfflineContext>;
}

export function useOfflineStorage(): OfflineStorage {
  const storage = useContext(OfflineContext);
  if (!storage) {
    throw new Error('useOfflineStorage was called outside an OfflineProvider');
  }
  return storage;
}
