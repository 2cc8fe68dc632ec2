import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getElevationAt } from '../../geometry/profile';
import type { Profile } from '../../lib/api.gen';
import { createStyles } from '../../styles';
import { CURSOR_DOT_SIZE, CursorDot } from '../map/markerViews';
import { convertDistanceToX, convertElevationToY, type Plot } from './chartLayout';

const LINE_WIDTH = 1.5;

interface ProfileCursorProps {
  cursorM: SharedValue<number | null>;
  profile: Profile;
  plot: Plot;
}

/** Follows `cursorM` on the UI thread. */
export function ProfileCursor({ cursorM, profile, plot }: ProfileCursorProps) {
  const styles = useStyles();
  const lineStyle = useAnimatedStyle(() => {
    const distanceM = cursorM.get();
    return {
      opacity: distanceM === null ? 0 : 1,
      transform: [{ translateX: convertDistanceToX(plot, distanceM ?? 0) }],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const elevationM = getElevationAt(profile, cursorM.get() ?? 0);
    return { transform: [{ translateY: convertElevationToY(plot, elevationM) }] };
  });

  return (
    <Animated.View
      style={[styles.line, { height: plot.bottom }, lineStyle]}
      testID="profile-cursor"
    >
      <Animated.View style={[styles.dot, dotStyle]}>
        <CursorDot />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -CURSOR_DOT_SIZE / 2,
    left: (LINE_WIDTH - CURSOR_DOT_SIZE) / 2,
  },
}));
