import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WebViewProps } from '../../../src/services';
import { API_PREFIX } from '../addresses.mts';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A frame hides its navigation and its failures, so its page reports them. */
interface FrameMessage {
  redirectUrl?: string;
  pageUrl?: string;
  hasFailed?: boolean;
}

export function isDevServerPage(url: URL): boolean {
  return ['localhost', '127.0.0.1'].includes(url.hostname);
}

/** Frames a page of the dev server, through the proxy that exposes redirects to voral://. */
export function PreviewWebView({
  url,
  onRedirect,
  onNavigate,
  onLoadEnd,
  onError,
  style,
  testID,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { pathname, search } = new URL(url);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<FrameMessage>) {
      if (source !== frameRef.current?.contentWindow) {
        return;
      }
      if (data.redirectUrl) {
        onRedirect(data.redirectUrl);
      } else if (data.pageUrl) {
        onNavigate?.(data.pageUrl);
      } else if (data.hasFailed) {
        onError?.();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onRedirect, onNavigate, onError]);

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
