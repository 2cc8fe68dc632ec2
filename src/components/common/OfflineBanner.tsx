import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, type BannerProps } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner(props: Pick<BannerProps, 'message' | 'isFloating' | 'style'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner
      icon="cloud-off-outline"
      title={t('offline.title')}
      testID="offline-banner"
      {...props}
    />
  );
}
