import type { NativeConfig } from 'react-native-config';

import { version } from '../../../package.json';
import type { Config } from '../device';

/** `environment` holds the values of `.env` at the time of the native build. */
export function parseConfig(environment: NativeConfig): Config {
  const apiUrl = environment.API_URL ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`API_URL="${apiUrl}" is not an HTTP address: set it in .env and rebuild`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version };
}
