import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function RideThroughScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.rideThrough')} testID="ride-through-screen" />;
}
