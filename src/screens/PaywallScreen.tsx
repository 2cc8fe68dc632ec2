import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Logo, QueryState, Row, Screen, Text } from '../components/common';
import { CheckoutActions } from '../components/paywall/CheckoutActions';
import { EntitlementStatus } from '../components/paywall/EntitlementStatus';
import { FeatureList } from '../components/paywall/FeatureList';
import { PlanPicker, PlanPickerSkeleton } from '../components/paywall/PlanPicker';
import { useProducts } from '../hooks/useBilling';
import { useUser } from '../hooks/useUser';
import { useWindowClass } from '../hooks/useWindowClass';
import type { ScreenProps } from '../navigation/types';
import type { Plan } from '../services';
import { showToast } from '../stores/toast';
import { spacing } from '../styles';
import { hasStoreSubscription } from '../utils/subscription';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const productsQuery = useProducts();
  const isFocused = useIsFocused();
  // In a short window, the logo and the large title would push the plans out of view.
  const { isShort } = useWindowClass();
  const [plan, setPlan] = useState<Plan>('annual');
  const isSubscribed = user.entitlement === 'premium';
  const hasOfferedPlans = useRef(false);

  // Follows the user rather than the Buy button, since a receipt can be delivered in the background.
  useEffect(() => {
    if (!isSubscribed) {
      hasOfferedPlans.current = true;
    } else if (hasOfferedPlans.current && isFocused) {
      hasOfferedPlans.current = false;
      showToast({ message: t('paywall.activated') });
      navigation.goBack();
    }
  }, [isSubscribed, isFocused, navigation, t]);

  const status = (
    <Row style={isShort && styles.headerStatus} testID="entitlement-status">
      {!isShort && <Logo size={48} />}
      <EntitlementStatus user={user} />
    </Row>
  );

  return (
    <Screen
      backKind="close"
      headerAccessory={isShort && status}
      footer={
        isSubscribed ? (
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        ) : (
          <CheckoutActions product={productsQuery.data?.find(product => product.plan === plan)} />
        )
      }
      testID="paywall-screen"
    >
      {!isShort && status}
      <Text role="heading" variant={isShort ? 'title' : 'largeTitle'}>
        {t(isSubscribed ? 'paywall.activeTitle' : 'paywall.title')}
      </Text>
      <FeatureList highlightedFeature={route.params?.feature} />
      {!isSubscribed && (
        <QueryState query={productsQuery} skeleton={<PlanPickerSkeleton />} isCompact>
          {products => <PlanPicker products={products} value={plan} onChange={setPlan} />}
        </QueryState>
      )}
      {hasStoreSubscription(user) && (
        <Banner icon="credit-card-outline" message={t('paywall.manage')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerStatus: { width: '86%', justifyContent: 'flex-end', paddingVertical: spacing.xs },
});
