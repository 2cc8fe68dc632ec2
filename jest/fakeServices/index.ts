import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PRODUCTS } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/device';
import type { LocalFile, SharedFile } from '../../src/services/files';
import type { LocationFix, LocationPermission } from '../../src/services/geolocation';
import { createIncomingQueue } from '../../src/services/incoming';
import type { Services } from '../../src/services/ServicesProvider';
import { createFakeFiles } from './fakeFiles';
import { FakeMapView, FakeWebView } from './fakeViews';

export { FakeMapView };

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services for Jest. Tests set and read the members that the interfaces lack. */
export function createFakeServices() {
  const documentPicker = {
    nextFile: null as LocalFile | null,
    pickFile: async (): Promise<LocalFile | null> => documentPicker.nextFile,
  };
  const share = {
    sharedFiles: [] as SharedFile[],
    async shareFile(file: SharedFile): Promise<boolean> {
      share.sharedFiles.push(file);
      return true;
    },
  };
  const systemApps = {
    openedUrls: [] as string[],
    hasOpenedSettings: false,
    async openBrowser(url: string) {
      systemApps.openedUrls.push(url);
    },
    async openSettings() {
      systemApps.hasOpenedSettings = true;
    },
  };
  const deviceLocale = {
    languageTags: ['en-GB'],
    isMetric: true,
    getLanguageTags: (): string[] => deviceLocale.languageTags,
    usesMetricSystem: (): boolean => deviceLocale.isMetric,
  };
  const crashReporter = {
    userId: null as string | null,
    errors: [] as unknown[],
    setUserId(userId: string | null) {
      crashReporter.userId = userId;
    },
    captureError(error: unknown) {
      crashReporter.errors.push(error);
    },
  };
  const billing: Services['billing'] = {
    isAvailable: true,
    products: async () => PRODUCTS,
    purchase: async plan => ({ status: 'purchased', receipt: `receipt-${plan}` }),
    restore: async () => ({ status: 'notFound' }),
    entitlement: async () => null,
  };

  return {
    config: { apiUrl: 'http://api.voral.test', appVersion: '1.0.0' },
    MapView: FakeMapView,
    WebView: FakeWebView,
    SafeAreaProvider,
    secureStorage: createFakeStorage(),
    keyValueStorage: createFakeStorage(),
    files: createFakeFiles(),
    documentPicker,
    incomingItems: createIncomingQueue(),
    share,
    systemApps,
    geolocation: createFakeGeolocation(),
    networkStatus: createFakeNetworkStatus(),
    deviceLocale,
    billing,
    crashReporter,
  } satisfies Services;
}

function createFakeStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
    async removeItem(key) {
      valueByKey.delete(key);
    },
  };
}

function createFakeNetworkStatus() {
  const isOnline = createObservable(true);
  return { subscribe: isOnline.subscribe, setOnline: isOnline.setValue };
}

function createFakeGeolocation() {
  const fix = createObservable<LocationFix | null>({ lat: 42.5562, lon: 1.5332, accuracyM: 8 });
  const geolocation = {
    /** The answer to the next request. */
    permission: 'granted' as LocationPermission,
    isGranted: false,
    hasPermission: async (): Promise<boolean> => geolocation.isGranted,
    async requestPermission(): Promise<LocationPermission> {
      geolocation.isGranted = geolocation.permission === 'granted';
      return geolocation.permission;
    },
    getCurrentFix: async () => fix.getValue(),
    watchFix: fix.subscribe,
    setFix: fix.setValue,
    isWatching: fix.hasListeners,
  };
  return geolocation;
}

function createObservable<Value>(initialValue: Value) {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    hasListeners: () => listeners.size > 0,
    setValue(value: Value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
