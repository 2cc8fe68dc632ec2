import { useEffect } from 'react';

import { i18n } from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { openFileImport } from '../navigation/openImport';
import { useServices, type IncomingItem } from '../services';
import { showToast } from '../stores/toast';
import { isStravaCallback } from '../utils/stravaUrls';
import { parseWikilocText } from '../utils/wikilocLink';

/**
 * Opens what other apps hand over. It is mounted only while a rider is signed in, so an item that
 * arrives earlier waits in the service's queue.
 */
export function useIncomingItems() {
  const { incomingItems } = useServices();
  useEffect(() => incomingItems.subscribe(openIncomingItem), [incomingItems]);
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
