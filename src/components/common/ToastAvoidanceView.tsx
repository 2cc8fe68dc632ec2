import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToastStore } from '../../stores/toast';
import { useToastClearance } from './useToastClearance';

/** A toast of two lines, with its margin and the home indicator. */
const TOAST_ZONE_HEIGHT = 108;

/** For a control without a fixed position: moves a toast above it, if the toast would cover it. */
export function ToastAvoidanceView({ children }: PropsWithChildren) {
  const viewRef = useRef<View>(null);
  const [clearance, setClearance] = useState(0);
  const hasToast = useToastStore(({ toast }) => toast !== null);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const screenHeight = useWindowDimensions().height - tabBarHeight;

  function measureClearance() {
    if (hasToast) {
      viewRef.current?.measureInWindow((_left, top, _width, height) =>
        setClearance(calculateClearance({ top, height }, screenHeight)),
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

export function calculateClearance(frame: { top: number; height: number }, screenHeight: number) {
  const clearance = screenHeight - frame.top;
  return clearance > 0 && clearance - frame.height < TOAST_ZONE_HEIGHT ? clearance : 0;
}

const styles = StyleSheet.create({
  view: { maxWidth: '100%' },
});
