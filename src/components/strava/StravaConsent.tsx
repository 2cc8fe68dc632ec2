import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StravaAuthorizationFlow } from '../../hooks/useStravaAuthorization';
import { useServices } from '../../services';
import { radii, sizes, spacing } from '../../styles';
import { isGoogleSignIn } from '../../utils/stravaUrls';
import { EmptyState, ScreenFooter, Skeleton, SkeletonGroup } from '../common';
import { BrowserLink } from './StravaConnect';

interface StravaConsentProps {
  url: string;
  authorization: StravaAuthorizationFlow;
}

/** Strava's consent page in a web view, with the system browser for when that can't work. */
export function StravaConsent({ url, authorization }: StravaConsentProps) {
  const { t } = useTranslation('import');
  const { WebView } = useServices();
  const [isLoading, setIsLoading] = useState(true);
  const [failure, setFailure] = useState<'googleSignIn' | 'loadError' | null>(null);

  if (failure) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <EmptyState
          icon="web"
          title={t(`strava.browser.${failure}.title`)}
          message={t(`strava.browser.${failure}.message`)}
          action={{
            label: t('strava.browser.button'),
            icon: 'open-in-new',
            isLoading: authorization.isOpeningBrowser,
            onPress: authorization.openBrowser,
          }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.page}>
        <WebView
          url={url}
          onRedirect={authorization.handleCallback}
          onNavigate={pageUrl => isGoogleSignIn(pageUrl) && setFailure('googleSignIn')}
          onLoadEnd={() => setIsLoading(false)}
          onError={() => setFailure('loadError')}
          style={styles.page}
        />
        {isLoading && (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width="60%" height={24} />
            <Skeleton height={160} radius={radii.card} />
            <Skeleton height={sizes.button} radius={radii.input} />
          </SkeletonGroup>
        )}
      </View>
      <ScreenFooter>
        <BrowserLink authorization={authorization} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
  page: { flex: 1 },
  skeleton: { position: 'absolute', inset: 0, padding: spacing.screen, pointerEvents: 'none' },
});
