import { useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { WebViewProps } from '../device';
import { APP_URL_PREFIX } from '../incoming';

/** The library hands any other URL to the system without asking the component. */
const ALLOWED_ORIGINS = ['https://*', 'http://*', `${APP_URL_PREFIX}*`];

export function NativeWebView({
  url,
  onRedirect,
  onNavigate,
  onLoadEnd,
  onError,
  style,
  testID,
}: WebViewProps) {
  const hasRedirected = useRef(false);

  function shouldStartLoad(request: WebViewNavigation): boolean {
    if (!request.url.startsWith(APP_URL_PREFIX)) {
      return true;
    }
    hasRedirected.current = true;
    onRedirect(request.url);
    return false;
  }

  function handleError() {
    // The cancelled navigation to the app's URL can be reported as a failed load.
    if (!hasRedirected.current) {
      onError?.();
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      // The next account on this phone must not find the previous one's session.
      incognito
      originWhitelist={ALLOWED_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={navigation => onNavigate?.(navigation.url)}
      onLoadEnd={() => onLoadEnd?.()}
      onError={handleError}
      containerStyle={style}
      testID={testID}
    />
  );
}
