import type { StyleProp, ViewStyle } from 'react-native';

export interface Config {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Compatible with zustand's `StateStorage`. Keep a value under 2 MB, Android's read limit. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags such as `ca-ES`, most preferred first. */
  getLanguageTags(): string[];
  usesMetricSystem(): boolean;
}

export interface SystemApps {
  openBrowser(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface WebViewProps {
  url: string;
  /** Called, instead of navigating, when the page redirects to a `voral://` URL. */
  onRedirect: (url: string) => void;
  /** Called with the address of each page that the main frame opens. */
  onNavigate?: (url: string) => void;
  onLoadEnd?: () => void;
  /** Called when a page cannot be loaded. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface CrashReporter {
  /** Attaches the user's id, and nothing else about them, to later reports. */
  setUserId(userId: string | null): void;
  captureError(error: unknown): void;
}
