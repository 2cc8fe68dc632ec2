import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/useUser';
import { DisplayNameSheet } from '../account/DisplayNameSheet';
import { Banner } from '../common';

/** Offers to choose a display name before publishing. Shows nothing when the user has one. */
export function UnnamedAuthorBanner() {
  const { t } = useTranslation('community');
  const { displayName } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {displayName === '' && (
        <Banner
          icon="account-outline"
          message={t('publish.unnamed')}
          action={{ label: t('publish.chooseName'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <DisplayNameSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
