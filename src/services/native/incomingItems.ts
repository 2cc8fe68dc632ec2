import { Linking, Platform } from 'react-native';

import type { CrashReporter } from '../device';
import {
  APP_URL_PREFIX,
  createIncomingQueue,
  type IncomingItem,
  type IncomingItems,
} from '../incoming';
import { importExternalFile } from './files';

/** LinkingIntent.kt turns shared text into this URL. */
const SHARED_TEXT_PREFIX = `${APP_URL_PREFIX}share?text=`;

/** Starts listening at once, so that nothing is lost before the app subscribes. */
export function createIncomingItems(crashReporter: CrashReporter): IncomingItems {
  const queue = createIncomingQueue();

  function handleReadError(error: unknown): IncomingItem {
    crashReporter.captureError(error);
    return { kind: 'unreadableFile' };
  }

  async function receiveUrl(url: string | null | undefined) {
    if (url?.startsWith(APP_URL_PREFIX)) {
      queue.emit(parseAppUrl(url));
    } else if (url) {
      queue.emit(await readFileUrl(url).catch(handleReadError));
    }
  }

  Linking.getInitialURL().then(receiveUrl).catch(crashReporter.captureError);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url).catch(crashReporter.captureError));

  return queue;
}

function parseAppUrl(url: string): IncomingItem {
  return url.startsWith(SHARED_TEXT_PREFIX)
    ? { kind: 'text', text: decodeURIComponent(url.slice(SHARED_TEXT_PREFIX.length)) }
    : { kind: 'link', url };
}

async function readFileUrl(url: string): Promise<IncomingItem> {
  // On Android a file:// URL could only name one of this app's private files.
  if (!url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://')) {
    return { kind: 'unreadableFile' };
  }
  // LinkingIntent.kt puts the provider's display name in the fragment.
  const [fileUrl = url, displayName] = url.split('#');
  const name = decodeURIComponent(displayName ?? fileUrl).replace(/.*\//, '');
  return { kind: 'file', file: await importExternalFile(fileUrl, name) };
}
