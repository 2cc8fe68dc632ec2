import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function RiderListScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.riderList')} testID="rider-list-screen" />;
}
