import { Linking, Platform } from 'react-native';

import type { CrashReporter } from '../device';
import { APP_URL_PREFIX, createIncomingQueue, type IncomingItems } from '../incoming';
import { importExternalFile } from './files';

/** MainActivity.kt turns shared text into this URL. */
const SHARED_TEXT_PREFIX = `${APP_URL_PREFIX}share?text=`;

/** Starts listening at once, so that nothing is lost before the app subscribes. */
export function createIncomingItems(crashReporter: CrashReporter): IncomingItems {
  const queue = createIncomingQueue();
  // On Android a file:// URL could only name one of this app's private files.
  const fileUrlPrefix = Platform.OS === 'ios' ? 'file://' : 'content://';

  async function receiveFile(url: string) {
    // MainActivity.kt puts the provider's display name in the fragment.
    const [fileUrl = url, displayName] = url.split('#');
    const name = decodeURIComponent(displayName ?? fileUrl).replace(/.*\//, '');
    return importExternalFile(fileUrl, name);
  }

  async function receiveUrl(url: string | null | undefined) {
    if (url?.startsWith(SHARED_TEXT_PREFIX)) {
      queue.emit({ kind: 'text', text: decodeURIComponent(url.slice(SHARED_TEXT_PREFIX.length)) });
    } else if (url?.startsWith(APP_URL_PREFIX)) {
      queue.emit({ kind: 'link', url });
    } else if (url?.startsWith(fileUrlPrefix)) {
      await receiveFile(url).then(
        file => queue.emit({ kind: 'file', file }),
        error => {
          queue.emit({ kind: 'unreadableFile' });
          throw error;
        },
      );
    }
  }

  Linking.getInitialURL().then(receiveUrl).catch(crashReporter.captureError);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url).catch(crashReporter.captureError));

  return queue;
}
