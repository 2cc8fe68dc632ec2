import { version } from '../../../package.json';
import type { Services } from '../../../src/services';
import { API_PREFIX } from '../addresses.mts';
import { PreviewMap } from '../map/PreviewMap';
import { createPreviewBilling } from './billing';
import { documentPicker } from './documentPicker';
import { files, share } from './files';
import { geolocation } from './geolocation';
import { incomingItems } from './incomingItems';
import { networkStatus } from './networkStatus';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';
import { PreviewWebView } from './PreviewWebView';
import { systemApps } from './systemApps';

export const previewServices: Services = {
  config: { apiUrl: window.location.origin + API_PREFIX, appVersion: version },
  MapView: PreviewMap,
  WebView: PreviewWebView,
  SafeAreaProvider: PreviewSafeAreaProvider,
  secureStorage: createStorage('secure:'),
  keyValueStorage: createStorage('app:'),
  files,
  documentPicker,
  incomingItems,
  share,
  systemApps,
  geolocation,
  networkStatus,
  deviceLocale: {
    getLanguageTags: () => [...navigator.languages],
    usesMetricSystem: () => true,
  },
  billing: createPreviewBilling(createStorage('preview:')),
  crashReporter: { setUserId() {}, captureError: error => console.error(error) },
};

function createStorage(keyPrefix: string): Services['keyValueStorage'] {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}
