/** The preview's server forwards this path prefix to the dev server. */
export const API_PREFIX = '/api';

/** While a browser sends this cookie, the preview's server drops its API connections. */
export const OFFLINE_COOKIE = 'voralPreviewOffline=true';
