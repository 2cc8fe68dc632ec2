import type { ProxyOptions } from 'vite';

import { API_PREFIX, OFFLINE_COOKIE } from './addresses.mts';

export function createApiProxy(apiUrl: string): ProxyOptions {
  return {
    target: apiUrl,
    ws: true,
    rewrite: path => path.slice(API_PREFIX.length),
    bypass(request) {
      if (request.headers.cookie?.includes(OFFLINE_COOKIE)) {
        request.socket.destroy();
        return false;
      }
    },
    configure(proxy) {
      proxy.on('proxyRes', ({ headers }) => {
        headers.location &&= rewriteRedirect(headers.location, apiUrl);
      });
    },
  };
}

/**
 * Keeps the dev server's redirects inside the proxy. A page cannot observe a redirect to voral://,
 * so that one goes to redirect.html, which posts it to the app.
 */
function rewriteRedirect(location: string, apiUrl: string): string {
  const url = new URL(location, apiUrl);
  if (url.protocol === 'voral:') {
    return `/redirect.html#${encodeURIComponent(location)}`;
  }
  // The dev server may call itself localhost or 127.0.0.1.
  return url.port === new URL(apiUrl).port ? API_PREFIX + url.pathname + url.search : location;
}
