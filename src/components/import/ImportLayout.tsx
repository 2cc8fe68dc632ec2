import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner, Screen } from '../common';

interface ImportLayoutProps extends PropsWithChildren {
  footer?: ReactNode;
  /** The content ignores touches, since a change could no longer apply. */
  isLocked?: boolean;
}

/** The frame that every state of the Import screen shares. */
export function ImportLayout({ footer, isLocked = false, children }: ImportLayoutProps) {
  const { t } = useTranslation(['import', 'common']);
  return (
    <Screen
      title={t('common:screens.import')}
      footer={footer}
      contentStyle={isLocked && styles.locked}
      testID="import-screen"
    >
      <OfflineBanner message={t('offline.message')} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'box-only' },
});
