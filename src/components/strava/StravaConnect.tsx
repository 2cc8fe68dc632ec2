import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { StravaAuthorizationFlow } from '../../hooks/useStravaAuthorization';
import { spacing } from '../../styles';
import { Banner, Button, EmptyState, ScreenFooter } from '../common';
import { StravaConnectButton } from './StravaConnectButton';

interface StravaConnectProps {
  authorization: StravaAuthorizationFlow;
  /** Why an earlier connection no longer works. */
  accessMessage?: string;
}

export function StravaConnect({ authorization, accessMessage }: StravaConnectProps) {
  const { t } = useTranslation('import');
  const warning = authorization.failureMessage ?? accessMessage;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {warning ? (
          <Banner
            icon="link-variant-off"
            tone="warning"
            title={t('strava.connect.failureTitle')}
            message={warning}
            testID="strava-warning"
          />
        ) : null}
        <EmptyState
          icon="account-sync-outline"
          title={t('strava.connect.title')}
          message={t('strava.connect.message')}
        />
      </ScrollView>
      <ScreenFooter>
        <StravaConnectButton
          isLoading={authorization.isOpeningWebView}
          onPress={authorization.openWebView}
        />
        <BrowserLink authorization={authorization} />
      </ScreenFooter>
    </>
  );
}

export function BrowserLink({ authorization }: Pick<StravaConnectProps, 'authorization'>) {
  const { t } = useTranslation('import');
  return (
    <Button
      variant="link"
      label={t('strava.browser.link')}
      isLoading={authorization.isOpeningBrowser}
      onPress={authorization.openBrowser}
      testID="strava-browser-button"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
