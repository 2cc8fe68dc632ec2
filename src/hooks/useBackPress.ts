import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackPress(isEnabled: boolean, onPress: () => void) {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (isActive) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => subscription.remove();
    }
  }, [isActive]);
}
