import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useCheckout, type CheckoutNotice } from '../../hooks/useBilling';
import type { Plan } from '../../services';
import { Banner, Button } from '../common';
import type { BannerProps } from '../common/Banner';

const NOTICE_STYLES: Record<CheckoutNotice['kind'], Pick<BannerProps, 'icon' | 'tone'>> = {
  cancelled: { icon: 'information-outline' },
  notFound: { icon: 'information-outline' },
  unavailable: { icon: 'store-clock-outline' },
  offline: { icon: 'cloud-off-outline' },
  undelivered: { icon: 'cloud-sync-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** Buy and Restore, under the outcome of the last attempt. `plan` is absent until prices load. */
export function CheckoutActions({ plan }: { plan?: Plan }) {
  const { t } = useTranslation('account');
  const { notice, isEnabled, pendingRequest, purchasePlan, restorePurchase, resendReceipt } =
    useCheckout();
  const isResending = pendingRequest === 'entitlement';

  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {notice?.kind === 'undelivered' || isResending ? (
        <Button
          label={t('paywall.activate')}
          isLoading={isResending}
          onPress={resendReceipt}
          testID="activate-button"
        />
      ) : (
        <>
          {plan && (
            <Button
              label={t(`paywall.buy.${plan}`)}
              disabled={!isEnabled}
              isLoading={pendingRequest === plan}
              onPress={() => purchasePlan(plan)}
              testID="buy-button"
            />
          )}
          <Button
            label={t('paywall.restore')}
            variant="link"
            disabled={!isEnabled}
            isLoading={pendingRequest === 'restore'}
            onPress={restorePurchase}
            testID="restore-button"
          />
        </>
      )}
    </>
  );
}

function NoticeBanner({ notice }: { notice: CheckoutNotice }) {
  const { t } = useTranslation('account');
  const title = t(`checkout.${notice.kind}.title`);
  const message = notice.kind === 'refused' ? notice.message : t(`checkout.${notice.kind}.message`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <Banner
      {...NOTICE_STYLES[notice.kind]}
      title={title}
      message={message}
      testID="checkout-notice"
    />
  );
}
