import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner, Screen } from '../common';

/** The frame that every state of the Import screen shares. */
export function ImportLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation(['import', 'common']);
  return (
    <Screen title={t('common:screens.import')} footer={footer} testID="import-screen">
      <OfflineBanner message={t('offline.message')} />
      {children}
    </Screen>
  );
}
