import { useTranslation } from 'react-i18next';

import { useDismissNotification, useNotifications } from '../../hooks/useNotifications';
import { Banner } from '../common';

/** A banner for each of the user's items that a moderator hid. Renders nothing without any. */
export function ModerationNotices() {
  const { t } = useTranslation('community');
  const notifications = useNotifications().data ?? [];
  const dismissal = useDismissNotification();

  return notifications.map(({ id, targetType, routeName, text }) => (
    <Banner
      key={id}
      icon="eye-off-outline"
      tone="warning"
      title={t(`notifications.${targetType}`, { routeName })}
      message={targetType === 'comment' ? text : t('notifications.routeMessage')}
      action={{
        label: t('notifications.dismiss'),
        onPress: () => dismissal.mutate({ id }),
        testID: 'dismiss-notice-button',
      }}
      testID="moderation-notice"
    />
  ));
}
