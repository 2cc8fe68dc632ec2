import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFilePicker } from '../../hooks/useFilePicker';
import { hasErrorCode } from '../../lib/errors';
import { Button, EmptyState, ScreenFooter, type IconName } from '../common';

const OUTAGES = {
  strava_rate_limited: { icon: 'timer-sand', isTemporary: true },
  strava_unavailable: { icon: 'cloud-alert-outline', isTemporary: true },
  strava_application_inactive: { icon: 'pause-circle-outline', isTemporary: false },
  strava_not_configured: { icon: 'link-variant-off', isTemporary: false },
} satisfies Record<string, { icon: IconName; isTemporary: boolean }>;

type OutageCode = keyof typeof OUTAGES;

export function findOutageCode(error: unknown): OutageCode | undefined {
  return (Object.keys(OUTAGES) as OutageCode[]).find(code => hasErrorCode(error, code));
}

interface StravaOutageProps {
  code: OutageCode;
  message: string;
  onRetry?: () => void;
}

/** Voral's server answers but Strava can't be used, so a GPX file is the way forward. */
export function StravaOutage({ code, message, onRetry }: StravaOutageProps) {
  const { t } = useTranslation(['import', 'common']);
  const { pickFile } = useFilePicker();
  const { icon, isTemporary } = OUTAGES[code];
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} testID="strava-outage">
        <EmptyState icon={icon} title={t(`strava.outage.${code}`)} message={message} />
      </ScrollView>
      <ScreenFooter>
        <Button label={t('file.choose')} icon="file-outline" onPress={pickFile} />
        {isTemporary && (
          <Button variant="link" label={t('common:actions.retry')} onPress={onRetry} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
