import NetInfo from '@react-native-community/netinfo';
import type { PropsWithChildren } from 'react';
import { AppState, Linking } from 'react-native';
import { getLocales, usesMetricSystem } from 'react-native-localize';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceLocale, NetworkStatus, SystemApps } from '../device';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  usesMetricSystem,
};

export const systemApps: SystemApps = {
  openBrowser: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export function createNetworkStatus(): NetworkStatus {
  // The library's reachability test polls Google; the app's own requests tell it more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
      // iOS reports no change of network to a suspended app, which would then stay offline.
      const appStateSubscription = AppState.addEventListener('change', status => {
        if (status === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

export function NativeSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
