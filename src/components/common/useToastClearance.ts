import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addToastClearance } from '../../stores/toast';
import { sizes, spacing } from '../../styles';

/** The screen's header and a toast of two lines. */
const MIN_HEIGHT_ABOVE_SHEET = 130;
/** Two stacked buttons with their margins. */
const SHEET_ACTIONS_HEIGHT = 2 * sizes.button + spacing.xxl;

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

/** Keeps toasts above a sheet, or only above its buttons when the sheet is too tall for that. */
export function useSheetToastClearance(sheetHeight: number) {
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - sheetHeight;
  useToastClearance(
    freeHeight < MIN_HEIGHT_ABOVE_SHEET ? insets.bottom + SHEET_ACTIONS_HEIGHT : sheetHeight,
  );
}
