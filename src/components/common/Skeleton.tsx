import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, spacing } from '../../styles';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps extends Pick<ViewProps, 'style'> {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** One placeholder shape; by default a line of text. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: SkeletonProps) {
  return <View style={[useStyles().shape, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses the shapes inside it and announces them as one loading indicator. */
export function SkeletonGroup({ style, ...props }: ViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // With reduced motion, a reversing animation stays at its initial value.
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, pulseStyle, style]}
      testID="skeleton"
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  shape: { backgroundColor: colors.skeleton },
  group: { gap: spacing.md },
}));
