import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { apiClient } from '../lib/client';
import { startConnectivityMonitor } from '../lib/connectivity';
import type { Services } from '../services';
import { hydrateDiscover } from '../stores/discover';
import { hydrateSession } from '../stores/session';
import { hydrateSettings } from '../stores/settings';
import { hydrateSignIn } from '../stores/signIn';
import { hydrateWikilocLinks } from '../stores/wikilocLinks';

/** Connects the API client and the stores to `services`. Returns true once the stores are loaded. */
export function useAppStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = services.config.apiUrl;
    void Promise.all([
      hydrateSettings(services),
      hydrateSession(services),
      hydrateDiscover(services),
      hydrateSignIn(services),
      hydrateWikilocLinks(services),
    ]).then(() => setIsReady(true));
    return startConnectivityMonitor(services.networkStatus);
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isReady;
}
