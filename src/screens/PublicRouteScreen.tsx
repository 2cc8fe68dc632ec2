import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function PublicRouteScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.publicRoute')} testID="public-route-screen" />;
}
