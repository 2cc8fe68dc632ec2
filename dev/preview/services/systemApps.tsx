import type { SystemApps } from '../../../src/services';
import { useSwitches } from '../switches';
import { incomingItems } from './incomingItems';
import { isDevServerPage, PreviewWebView } from './PreviewWebView';
import { closeOverlay, openOverlay } from './SystemOverlay';
import { findTrailId } from './wikiloc';
import { WikilocPage } from './WikilocPage';

export const systemApps: SystemApps = {
  async openBrowser(url) {
    openOverlay({
      title: 'Browser',
      content: <BrowserPage url={new URL(url)} />,
      dismissLabel: 'Done',
      onDismiss: returnToApp,
    });
  },

  async openSettings() {
    moveAppToBackground();
    openOverlay({
      title: 'Settings',
      content: <button onClick={allowLocation}>Allow location</button>,
      dismissLabel: 'Done',
      onDismiss: returnToApp,
    });
  },
};

function BrowserPage({ url }: { url: URL }) {
  const trailId = findTrailId(url);
  if (trailId) {
    return <WikilocPage trailId={trailId} onDownload={returnToApp} />;
  }
  if (isDevServerPage(url)) {
    return <PreviewWebView url={url.href} onRedirect={openAppLink} />;
  }
  return (
    <p>
      A phone opens{' '}
      <a href={url.href} target="_blank" rel="noreferrer">
        {url.href}
      </a>
    </p>
  );
}

function allowLocation() {
  useSwitches.setState({ locationOutcome: 'granted' });
  returnToApp();
}

function openAppLink(url: string) {
  returnToApp();
  incomingItems.emit({ kind: 'link', url });
}

function moveAppToBackground() {
  // react-native-web derives AppState from `document.visibilityState`.
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

function returnToApp() {
  closeOverlay();
  Reflect.deleteProperty(document, 'visibilityState');
  // react-native-web reports this event as a change of AppState to `active`.
  document.dispatchEvent(new Event('visibilitychange'));
}
