import environment from 'react-native-config';

import { unavailableBilling } from '../billing';
import type { Services } from '../ServicesProvider';
import { parseConfig } from './config';
import { createCrashReporter } from './crashReporter';
import { createNetworkStatus, deviceLocale, NativeSafeAreaProvider, systemApps } from './device';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createGeolocation } from './geolocation';
import { createIncomingItems } from './incomingItems';
import { GoogleMap } from './map/GoogleMap';
import { NativeWebView } from './NativeWebView';
import { share } from './share';
import { keyValueStorage, secureStorage } from './storage';

/** Call once per process: it starts the crash reporter and listens for incoming URLs. */
export function createNativeServices(): Services {
  const crashReporter = createCrashReporter(environment.SENTRY_DSN);
  return {
    config: parseConfig(environment),
    MapView: GoogleMap,
    WebView: NativeWebView,
    SafeAreaProvider: NativeSafeAreaProvider,
    secureStorage,
    keyValueStorage,
    files,
    documentPicker,
    incomingItems: createIncomingItems(crashReporter),
    share,
    systemApps,
    geolocation: createGeolocation(keyValueStorage),
    networkStatus: createNetworkStatus(),
    deviceLocale,
    billing: unavailableBilling,
    crashReporter,
  };
}
