import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AlternativesView } from '../components/alternatives/AlternativesView';
import { PremiumLock, Screen } from '../components/common';
import { RouteMapScreen } from '../components/routeDetail/RouteMapScreen';
import { useIsPremium } from '../hooks/usePremium';
import type { ScreenProps } from '../navigation/types';

export function AlternativesScreen({ navigation, route: { params } }: ScreenProps<'Alternatives'>) {
  const { t } = useTranslation(['explore', 'common']);
  const isPremium = useIsPremium();

  useEffect(() => {
    if (!isPremium) {
      navigation.navigate('Paywall', { feature: 'alternatives' });
    }
  }, [isPremium, navigation]);

  return isPremium ? (
    <RouteMapScreen routeId={params.routeId} testID="alternatives-screen">
      {route => <AlternativesView route={route} initialHazardId={params.hazardId} />}
    </RouteMapScreen>
  ) : (
    <Screen title={t('common:screens.alternatives')} testID="alternatives-screen">
      <PremiumLock layout="screen" feature="alternatives" description={t('alternatives.locked')} />
    </Screen>
  );
}
