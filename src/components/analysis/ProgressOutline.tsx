import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { selectOverviewVertices } from '../../geometry/simplify';
import { traceStretch } from '../../geometry/trackLines';
import type { Track } from '../../geometry/track';
import { createStyles, radii, spacing, useTheme } from '../../styles';
import { createOutlinePath, projectSegments } from '../../utils/outline';
import { measureOutline, traceOutline } from '../../utils/outlineTrace';

const WINDOW_HEIGHT_RATIO = 0.32;
/** The traced path is rebuilt on every frame. */
const MAX_VERTEX_COUNT = 500;
const STEP_ANIMATION = { duration: 2000, easing: Easing.out(Easing.cubic) };
const FINISH_ANIMATION = { duration: 800, easing: Easing.inOut(Easing.quad) };

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressOutlineProps {
  track: Track | undefined;
  /** The share of the track that is drawn in full colour, from 0 to 1. */
  fraction: number;
}

/** The track, traced by a dot as the analysis advances. */
export function ProgressOutline({ track, fraction }: ProgressOutlineProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.panel, { height }]}
    >
      {track && width > 0 && (
        <TracedOutline track={track} fraction={fraction} width={width} height={height} />
      )}
    </View>
  );
}

interface TracedOutlineProps extends ProgressOutlineProps {
  track: Track;
  width: number;
  height: number;
}

function TracedOutline({ track, fraction, width, height }: TracedOutlineProps) {
  const { colors } = useTheme();
  const { path, vertices } = useMemo(() => {
    const lines = traceStretch(track, selectOverviewVertices(track, MAX_VERTEX_COUNT), {
      startDistanceM: 0,
      endDistanceM: track.lengthM,
    });
    const segments = projectSegments(lines, { width, height, padding: spacing.xxl });
    return { path: createOutlinePath(segments), vertices: measureOutline(segments) };
  }, [track, width, height]);
  const tracedFraction = useSharedValue(0);
  const trace = useDerivedValue(() => traceOutline(vertices, tracedFraction.get()));
  const lineProps = useAnimatedProps(() => ({ d: trace.get().path }));
  const dotProps = useAnimatedProps(() => ({ cx: trace.get().x, cy: trace.get().y }));

  useEffect(() => {
    tracedFraction.set(withTiming(fraction, fraction === 1 ? FINISH_ANIMATION : STEP_ANIMATION));
  }, [fraction, tracedFraction]);

  return (
    <Svg width={width} height={height}>
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={colors.trackMuted} />
        <AnimatedPath animatedProps={lineProps} stroke={colors.track} />
      </G>
      <AnimatedCircle
        animatedProps={dotProps}
        r={8}
        fill={colors.track}
        stroke={colors.selectedSurface}
        strokeWidth={3}
      />
    </Svg>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { borderRadius: radii.sheet, backgroundColor: colors.selectedSurface },
}));
