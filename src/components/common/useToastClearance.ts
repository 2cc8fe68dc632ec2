import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { addToastClearance } from '../../stores/toast';

/** While the screen is focused, keeps toasts above its bottom `height` points and the tab bar. */
export function useToastClearance(height: number) {
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  useEffect(() => {
    if (isFocused) {
      return addToastClearance(tabBarHeight + height);
    }
  }, [isFocused, tabBarHeight, height]);
}

/** Returns the `onLayout` of a view at the bottom of the screen that toasts must stay above. */
export function useToastAnchor(isEnabled = true) {
  const [height, setHeight] = useState(0);
  useToastClearance(isEnabled ? height : 0);
  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}
