import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WebViewProps } from '../../../src/services';
import { API_PREFIX } from '../addresses.mts';

const FRAME_STYLE = { flex: 1, border: 0 };

export function isDevServerPage(url: URL): boolean {
  return ['localhost', '127.0.0.1'].includes(url.hostname);
}

/** Frames a page of the dev server, through the proxy that exposes redirects to voral://. */
export function PreviewWebView({ url, onRedirect, onLoadEnd, style, testID }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { pathname, search } = new URL(url);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ redirectUrl?: string }>) {
      if (source === frameRef.current?.contentWindow && data.redirectUrl) {
        onRedirect(data.redirectUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onRedirect]);

  return (
    <View style={[styles.container, style]} testID={testID}>
      <iframe
        ref={frameRef}
        title="Web view"
        src={API_PREFIX + pathname + search}
        style={FRAME_STYLE}
        onLoad={() => onLoadEnd?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
