import { useEffect } from 'react';

import { i18n } from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { openFileImport } from '../navigation/openImport';
import type { SignedInParamList } from '../navigation/types';
import { useServices, type Files, type IncomingItem } from '../services';
import { useSessionStore } from '../stores/session';
import { deferIncomingItem, popDeferredItem } from '../stores/signIn';
import { showToast } from '../stores/toast';
import { isStravaCallback } from '../utils/stravaUrls';
import { parseWikilocText } from '../utils/wikilocLink';

/** Opens what other apps hand over, and what they handed over before sign-in. Mounted once. */
export function useIncomingItems() {
  const { incomingItems, files, crashReporter } = useServices();

  useEffect(() => incomingItems.subscribe(openIncomingItem), [incomingItems]);

  useEffect(() => {
    openDeferredItem(files).catch(error => crashReporter.captureError(error));
  }, [files, crashReporter]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ token, user }) => {
        if (user && !token) {
          deferOpenImport();
        }
      }),
    [],
  );
}

/** The counterpart of `useIncomingItems` while no rider is signed in. */
export function useIncomingItemDeferral() {
  const { incomingItems } = useServices();
  useEffect(() => incomingItems.subscribe(deferIncomingItem), [incomingItems]);
}

/** A rejected session closes Import, often at the start that the file itself caused. */
function deferOpenImport() {
  const params: SignedInParamList['Import'] = navigationRef.getCurrentRoute()?.params;
  if (params?.candidate?.kind === 'file') {
    deferIncomingItem({ kind: 'file', file: params.candidate.file });
  }
}

async function openDeferredItem(files: Files) {
  const item = popDeferredItem();
  if (item) {
    // The system may have emptied the cache directory meanwhile.
    const isMissing = item.kind === 'file' && !(await files.exists(item.file.path));
    openIncomingItem(isMissing ? { kind: 'unreadableFile' } : item);
  }
}

function openIncomingItem(item: IncomingItem) {
  switch (item.kind) {
    case 'file':
      openFileImport(item.file);
      break;
    case 'unreadableFile':
      showToast({ message: i18n.t('import:file.unreadable'), tone: 'error' });
      break;
    case 'text':
      if (parseWikilocText(item.text).kind === 'notWikiloc') {
        showToast({ message: i18n.t('import:unsupportedText'), tone: 'error' });
      } else {
        navigationRef.navigate('WikilocImport', { sharedText: item.text }, { pop: true });
      }
      break;
    case 'link':
      if (isStravaCallback(item.url)) {
        navigationRef.navigate('StravaImport', { callbackUrl: item.url }, { pop: true });
      }
      break;
  }
}
