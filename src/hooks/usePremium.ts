import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { PremiumFeature } from '../navigation/types';
import { useUser } from './useUser';

/** True during the trial and with a subscription. */
export function useIsPremium(): boolean {
  return useUser().entitlement !== 'free';
}

/**
 * Returns a function that runs `action` for a premium rider and opens Paywall for a free one. If
 * that rider comes back subscribed, `action` runs then.
 */
export function usePremiumAction() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const deferredAction = useRef<(() => void) | null>(null);

  useEffect(() => {
    const action = deferredAction.current;
    if (isFocused && action) {
      deferredAction.current = null;
      if (isPremium) {
        action();
      }
    }
  }, [isFocused, isPremium]);

  return useCallback(
    (feature: PremiumFeature, action: () => void) => {
      if (isPremium) {
        action();
      } else {
        deferredAction.current = action;
        navigation.navigate('Paywall', { feature });
      }
    },
    [isPremium, navigation],
  );
}
