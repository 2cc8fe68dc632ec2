import { useTranslation } from 'react-i18next';

import { usePendingImports } from '../../hooks/usePendingImports';
import { endSession } from '../../stores/session';
import { useWikilocLinksStore } from '../../stores/wikilocLinks';
import { Banner, ConfirmSheet, type SheetProps } from '../common';

/** Confirms signing out, which erases the offline cache and the imports that are not sent yet. */
export function SignOutSheet(sheetProps: SheetProps) {
  const { t } = useTranslation('library');
  const unsentFiles = usePendingImports().filter(
    ({ routeId, rejection }) => !routeId && !rejection,
  );
  const { savedLinks } = useWikilocLinksStore();
  const count = unsentFiles.length + savedLinks.length;
  const hasUnsentImports = count > 0;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsentImports ? 'signOut.confirmAnyway' : 'signOut.confirm')}
      onConfirm={endSession}
      isDestructive={hasUnsentImports}
      testID="sign-out-sheet"
    >
      {hasUnsentImports && (
        <Banner
          icon="cloud-alert-outline"
          tone="warning"
          title={t('signOut.unsentTitle', { count })}
          message={t('signOut.unsentMessage', { count })}
          testID="unsent-imports-warning"
        />
      )}
    </ConfirmSheet>
  );
}
