import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function WeatherScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.weather')} testID="weather-screen" />;
}
