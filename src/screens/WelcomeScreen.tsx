import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { WelcomeArtwork } from '../components/auth/WelcomeArtwork';
import {
  Banner,
  Button,
  IconText,
  Logo,
  Row,
  Screen,
  SegmentedControl,
  Text,
  useBottomPadding,
  useToastAnchor,
} from '../components/common';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import type { ScreenProps } from '../navigation/types';
import { useSessionStore } from '../stores/session';
import { setLanguage, useSettingsStore } from '../stores/settings';
import { spacing } from '../styles';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const language = useSettingsStore(state => state.language);
  const hasExpiredSession = useSessionStore(state => state.user !== null);
  const paddingBottom = useBottomPadding();
  const anchorToasts = useToastAnchor();

  return (
    <Screen layout="fullBleed" testID="welcome-screen">
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <WelcomeArtwork />
        <View onLayout={anchorToasts} style={[styles.content, { paddingBottom }]}>
          <Row>
            <Logo />
            <Text role="heading" variant="largeTitle" style={styles.wordmark}>
              Voral
            </Text>
          </Row>
          {hasExpiredSession ? (
            <Banner
              icon="clock-alert-outline"
              tone="warning"
              title={t('expired.title')}
              message={t('expired.message')}
              testID="session-expired"
            />
          ) : (
            <Text variant="title" style={styles.headline}>
              {t('welcome.headline')}
            </Text>
          )}
          <IconText icon="information-outline">{t('common:disclaimer')}</IconText>
          <SegmentedControl
            label={t('welcome.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
            testID="language"
          />
          <Button
            icon="email-outline"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('EmailEntry')}
            testID="sign-in-button"
          />
          {!hasExpiredSession && (
            <Text variant="caption" color="textMuted" align="center">
              {t('welcome.trial')}
            </Text>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { gap: spacing.lg, marginTop: -spacing.xl, paddingHorizontal: spacing.xl },
  wordmark: { fontSize: 38, lineHeight: 48 },
  headline: { fontSize: 22, lineHeight: 30 },
});
