import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function RiderScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.rider')} testID="rider-screen" />;
}
