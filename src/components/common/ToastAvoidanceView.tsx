import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToastStore } from '../../stores/toast';
import { spacing } from '../../styles';
import { useBottomPadding } from './ScreenFooter';
import { useToastClearance } from './useToastClearance';

/** For a control without a fixed position: moves a toast above it, if the toast would cover it. */
export function ToastAvoidanceView({ children }: PropsWithChildren) {
  const viewRef = useRef<View>(null);
  const [clearance, setClearance] = useState(0);
  const hasToast = useToastStore(({ toast }) => toast !== null);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const screenHeight = useWindowDimensions().height - tabBarHeight;
  const bottomPadding = useBottomPadding();
  const toastOffset = spacing.sm + (tabBarHeight > 0 ? 0 : bottomPadding);
  const toastZoneHeight = toastOffset + useToastStore(({ toastHeight }) => toastHeight);

  function measureClearance() {
    if (hasToast) {
      viewRef.current?.measureInWindow((_left, top, _width, height) =>
        setClearance(calculateClearance({ top, height }, screenHeight, toastZoneHeight)),
      );
    }
  }

  useLayoutEffect(measureClearance);
  useToastClearance(clearance);

  return (
    <View ref={viewRef} onLayout={measureClearance} style={styles.view}>
      {children}
    </View>
  );
}

/** `toastZoneHeight` is how far above the bottom of the screen a toast reaches by default. */
export function calculateClearance(
  frame: { top: number; height: number },
  screenHeight: number,
  toastZoneHeight: number,
) {
  const clearance = screenHeight - frame.top;
  return clearance > 0 && clearance - frame.height < toastZoneHeight ? clearance : 0;
}

const styles = StyleSheet.create({
  view: { maxWidth: '100%' },
});
