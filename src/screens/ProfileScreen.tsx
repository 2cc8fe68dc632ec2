import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function ProfileScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.profile')} testID="profile-screen" />;
}
