import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function RouteDetailScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.routeDetail')} testID="route-detail-screen" />;
}
