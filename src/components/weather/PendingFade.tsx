import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** A reply within this time replaces the content without any fade, which would be a flicker. */
const FADE_DELAY_MS = 120;
const FADE_DURATION_MS = 120;
const PENDING_OPACITY = 0.2;

/** Keeps the layout of content that is about to be replaced, but fades it and mutes it. */
export function PendingFade({ isPending, children }: PropsWithChildren<{ isPending: boolean }>) {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isPending
        ? withDelay(FADE_DELAY_MS, withTiming(PENDING_OPACITY, { duration: FADE_DURATION_MS }))
        : 1,
    );
  }, [isPending, opacity]);

  return (
    <Animated.View aria-hidden={isPending} style={fadeStyle}>
      {children}
    </Animated.View>
  );
}
