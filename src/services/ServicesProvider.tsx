import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';

import type { Billing } from './billing';
import type {
  Config,
  CrashReporter,
  DeviceLocale,
  KeyValueStorage,
  NetworkStatus,
  SystemApps,
  WebViewProps,
} from './device';
import type { DocumentPicker, Files, Share } from './files';
import type { Geolocation } from './geolocation';
import type { IncomingItems } from './incoming';
import type { MapViewProps } from './map';

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface Services {
  config: Config;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
  /** Supplies the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  files: Files;
  documentPicker: DocumentPicker;
  incomingItems: IncomingItems;
  share: Share;
  systemApps: SystemApps;
  geolocation: Geolocation;
  networkStatus: NetworkStatus;
  deviceLocale: DeviceLocale;
  billing: Billing;
  crashReporter: CrashReporter;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
