import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../lib/errors';
import { queryKeys } from '../lib/queryKeys';
import { connectStrava, createConsentUrl } from '../lib/strava';
import { useServices } from '../services';
import { parseStravaCallback } from '../utils/stravaUrls';

export type StravaAuthorizationFlow = ReturnType<typeof useStravaAuthorization>;

/** Strava's OAuth flow. `browserCallbackUrl` is the link with which the system browser returned. */
export function useStravaAuthorization(browserCallbackUrl: string | undefined) {
  const { t } = useTranslation('import');
  const { systemApps } = useServices();
  const queryClient = useQueryClient();
  const [consentUrl, setConsentUrl] = useState<string | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const handledCallbackUrl = useRef<string | null>(null);

  const webViewStart = useMutation({
    mutationFn: createConsentUrl,
    onSuccess: url => setConsentUrl(url),
  });
  const browserStart = useMutation({
    mutationFn: async () => systemApps.openBrowser(await createConsentUrl()),
    onSuccess: () => setConsentUrl(null),
  });
  const completion = useMutation({
    mutationFn: connectStrava,
    meta: { handlesErrors: true },
    onError: error => setFailureMessage(getErrorMessage(error)),
    // Also after a failure: a grant works once, and only its reply may have been lost.
    onSettled: () =>
      Promise.all([
        queryClient.resetQueries({ queryKey: queryKeys.strava.all }),
        queryClient.invalidateQueries({ queryKey: queryKeys.me }),
      ]),
  });

  function handleCallback(url: string) {
    if (handledCallbackUrl.current === url) {
      return;
    }
    handledCallbackUrl.current = url;
    setConsentUrl(null);
    const callback = parseStravaCallback(url);
    if (callback.outcome === 'granted') {
      setFailureMessage(null);
      completion.mutate(callback.grant);
    } else {
      setFailureMessage(t(`strava.callback.${callback.outcome}`));
    }
  }

  const handleBrowserCallback = useEffectEvent(handleCallback);
  useEffect(() => {
    if (browserCallbackUrl) {
      handleBrowserCallback(browserCallbackUrl);
    }
  }, [browserCallbackUrl]);

  return {
    /** Set while the consent page is to be shown in the web view. */
    consentUrl,
    failureMessage,
    isOpeningWebView: webViewStart.isPending,
    isOpeningBrowser: browserStart.isPending,
    isCompleting: completion.isPending,
    openWebView: () => webViewStart.mutate(),
    openBrowser: () => browserStart.mutate(),
    handleCallback,
  };
}
