import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRiderName, useUpdateBlock } from '../../hooks/useRiders';
import type { RiderReference } from '../../lib/api.gen';
import { ActionSheet, ConfirmSheet, IconButton } from '../common';

/** The menu button of another rider's profile, with its sheets. */
export function BlockMenu({ rider }: { rider: RiderReference }) {
  const { t } = useTranslation(['community', 'common']);
  const name = useRiderName(rider);
  const { mutate, isPending } = useUpdateBlock();
  const [openSheet, setOpenSheet] = useState<'actions' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('actions')}
        testID="rider-menu"
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={name}
        titleVariant="routeTitle"
        actions={[
          {
            icon: 'account-cancel-outline',
            title: t('block.action'),
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
            testID: 'action-block',
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        title={t('block.title', { name })}
        message={t('block.message')}
        confirmLabel={t('block.action')}
        isDestructive
        isLoading={isPending}
        onConfirm={() => mutate({ id: rider.id, isBlocked: true }, { onSuccess: closeSheet })}
      />
    </>
  );
}
