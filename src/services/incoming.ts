import type { LocalFile } from './files';

export const APP_URL_PREFIX = 'voral://';

/** Something that another app handed over through "Open with", the share sheet or a link. */
export type IncomingItem =
  | { kind: 'file'; file: LocalFile }
  | { kind: 'unreadableFile' }
  | { kind: 'text'; text: string }
  | { kind: 'link'; url: string };

type IncomingListener = (item: IncomingItem) => void;

export interface IncomingItems {
  /**
   * Returns the unsubscribe function. Items that arrived while nobody was subscribed, such as the
   * one that launched the app, go to the next subscriber.
   */
  subscribe(listener: IncomingListener): () => void;
}

export interface IncomingQueue extends IncomingItems {
  emit(item: IncomingItem): void;
}

export function createIncomingQueue(): IncomingQueue {
  const listeners = new Set<IncomingListener>();
  const undeliveredItems: IncomingItem[] = [];

  return {
    emit(item) {
      if (listeners.size === 0) {
        undeliveredItems.push(item);
      }
      [...listeners].forEach(listener => listener(item));
    },
    subscribe(listener) {
      listeners.add(listener);
      undeliveredItems.splice(0).forEach(item => listener(item));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
