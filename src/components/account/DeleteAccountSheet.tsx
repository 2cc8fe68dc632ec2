import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useUser';
import { hasStoreSubscription } from '../../utils/subscription';
import { Banner, ConfirmSheet, IconText, type SheetProps } from '../common';

export function DeleteAccountSheet(sheetProps: SheetProps) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const user = useUser();
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={deletion.mutate}
      isLoading={deletion.isPending}
      isDestructive
      testID="delete-account-sheet"
    >
      <IconText icon="trash-can-outline" color="text" iconColor="danger">
        {t('erased')}
      </IconText>
      <IconText icon="comment-outline" color="text" iconColor="textMuted">
        {t('retained')}
      </IconText>
      {hasStoreSubscription(user) && (
        <Banner
          icon="credit-card-outline"
          tone="warning"
          title={t('subscriptionTitle')}
          message={t('subscriptionMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
