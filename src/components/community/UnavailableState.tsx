import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common';

/** For a route or rider that was deleted, hidden or blocked. The server does not say which. */
export function UnavailableState({ subject }: { subject: 'route' | 'rider' }) {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t(`${subject}.unavailableTitle`)}
      message={t(`${subject}.unavailableMessage`)}
      action={{
        label: t('common:actions.back'),
        variant: 'secondary',
        onPress: () => navigation.goBack(),
      }}
      testID="unavailable-state"
    />
  );
}
