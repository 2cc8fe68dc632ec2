import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_WIDTH = 360;

export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const isNotched = width >= MIN_NOTCHED_WIDTH;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={isNotched ? NOTCHED_INSETS : SMALL_PHONE_INSETS}>
        {children}
        {isNotched && <div className="system-bars" aria-hidden />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
