import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCheckout, type CheckoutNotice } from '../../hooks/useBilling';
import { useFormatter } from '../../hooks/useFormatter';
import type { Product } from '../../services';
import { Banner, Button, Text } from '../common';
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

/** Buy and Restore, under the outcome of the last attempt. `product` is absent until prices load. */
export function CheckoutActions({ product }: { product?: Product }) {
  const { t } = useTranslation('account', { keyPrefix: 'paywall' });
  const { formatPrice } = useFormatter();
  const { notice, isEnabled, pendingRequest, purchasePlan, restorePurchase, resendReceipt } =
    useCheckout();
  const isResending = pendingRequest === 'entitlement';

  if (notice?.kind === 'unavailable') {
    return <NoticeBanner notice={notice} />;
  }
  if (notice?.kind === 'undelivered' || isResending) {
    return (
      <>
        <NoticeBanner notice={{ kind: 'undelivered' }} />
        <Button
          label={t('activate')}
          isLoading={isResending}
          onPress={resendReceipt}
          testID="activate-button"
        />
      </>
    );
  }
  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {product && (
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t(`terms.${product.plan}`, { price: formatPrice(product.price, product.currency) })}
          </Text>
          <Button
            label={t(`buy.${product.plan}`)}
            disabled={!isEnabled}
            isLoading={pendingRequest === product.plan}
            onPress={() => purchasePlan(product.plan)}
            testID="buy-button"
          />
        </>
      )}
      <Button
        label={t('restore')}
        variant="link"
        disabled={!isEnabled}
        isLoading={pendingRequest === 'restore'}
        onPress={restorePurchase}
        testID="restore-button"
      />
    </>
  );
}

function NoticeBanner({ notice }: { notice: CheckoutNotice }) {
  const { t } = useTranslation('account');
  const title = t(`checkout.${notice.kind}.title`);
  const message = notice.kind === 'refused' ? notice.message : t(`checkout.${notice.kind}.message`);

  useAnnouncement(`${title}. ${message}`);

  return (
    <Banner
      {...NOTICE_STYLES[notice.kind]}
      title={title}
      message={message}
      testID="checkout-notice"
    />
  );
}
