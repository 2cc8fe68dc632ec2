import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { PremiumFeature } from '../navigation/types';
import { useUser } from './useUser';

/** True during the trial and with a subscription. */
export function useIsPremium(): boolean {
  return useUser().entitlement !== 'free';
}

type PaywallListener = (isPremium: boolean) => void;

/** Returns a function that opens Paywall, and calls `onReturn` when the rider is back here. */
export function usePaywall() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const returnListener = useRef<PaywallListener | null>(null);

  useEffect(() => {
    const onReturn = returnListener.current;
    if (isFocused && onReturn) {
      returnListener.current = null;
      onReturn(isPremium);
    }
  }, [isFocused, isPremium]);

  return useCallback(
    (feature: PremiumFeature, onReturn: PaywallListener) => {
      returnListener.current = onReturn;
      navigation.navigate('Paywall', { feature });
    },
    [navigation],
  );
}

/**
 * Returns a function that runs `action` for a premium rider and opens Paywall for a free one. If
 * that rider comes back subscribed, `action` runs then.
 */
export function usePremiumAction() {
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  return useCallback(
    (feature: PremiumFeature, action: () => void) => {
      if (isPremium) {
        action();
      } else {
        openPaywall(feature, hasSubscribed => hasSubscribed && action());
      }
    },
    [isPremium, openPaywall],
  );
}
