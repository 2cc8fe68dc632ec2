import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Plan, Product } from '../../services';
import { radii, spacing } from '../../styles';
import { calculateAnnualSavingPercent, calculateMonthlyPrice } from '../../utils/subscription';
import { OptionCard, Skeleton, Text } from '../common';

const PLAN_CARD_HEIGHT = 69;

interface PlanPickerProps {
  products: Product[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps) {
  const { t } = useTranslation('account');
  const { formatPrice, formatPercent } = useFormatter();
  const savingPercent = calculateAnnualSavingPercent(products);

  function getLabels(product: Product) {
    if (product.plan === 'monthly') {
      return { title: t('plan.monthly'), description: t('plan.cancelAnyTime') };
    }
    const price = formatPrice(calculateMonthlyPrice(product), product.currency);
    const saving = formatPercent(savingPercent);
    return {
      title: savingPercent > 0 ? t('plan.annualWithSaving', { saving }) : t('plan.annual'),
      description: t('plan.monthlyEquivalent', { price }),
    };
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.group}>
      {products.map(product => (
        <OptionCard
          key={product.plan}
          {...getLabels(product)}
          accessory={<Text variant="figure">{formatPrice(product.price, product.currency)}</Text>}
          isSelected={product.plan === value}
          onPress={() => onChange(product.plan)}
          testID={`plan-${product.plan}`}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <>
      <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
