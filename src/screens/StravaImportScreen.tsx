import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function StravaImportScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.stravaImport')} testID="strava-import-screen" />;
}
