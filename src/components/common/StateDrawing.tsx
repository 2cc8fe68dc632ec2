import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useWindowClass } from '../../hooks/useWindowClass';
import { createStyles, radii, useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 168;
const RIDER_SIZE = 46;
const BADGE_SIZE = 60;
/** Leaves room for the action under the drawing in a short window. */
const COMPACT_SCALE = 0.75;

/** Mountains and a dotted track, with a rider on it or any other `icon` in a badge. */
export function StateDrawing({ icon }: { icon: IconName }) {
  const { colors, isDark } = useTheme();
  const { isShort } = useWindowClass();
  const styles = useStyles();
  return (
    <View aria-hidden style={isShort && styles.compact}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={100} cy={84} r={82} fill={colors.selectedSurface} />
        <Circle cx={136} cy={42} r={9} fill={colors.trackMuted} />
        <Path d="M30 117 72 55l26 35 20-23 52 50Z" fill={colors.trackMuted} />
        <Path
          d="m72 55 11 15-7-2-4 6-5-6-5 2Z"
          fill={colors.onFill}
          opacity={isDark ? 0.25 : 0.9}
        />
        <Path
          d="M14 139c30 4 44-21 82-21s50 29 90 9"
          fill="none"
          stroke={colors.track}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="2 9"
        />
        <Circle cx={14} cy={139} r={4.5} fill={colors.text} />
      </Svg>
      {icon === 'bike' ? (
        <Icon
          name={icon}
          size={RIDER_SIZE}
          color={isDark ? 'text' : 'onPrimary'}
          style={styles.rider}
        />
      ) : (
        <View style={styles.badge}>
          <Icon name={icon} size={28} color="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  compact: {
    marginVertical: (HEIGHT * (COMPACT_SCALE - 1)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  rider: { position: 'absolute', top: 72, left: (WIDTH - RIDER_SIZE) / 2 },
  badge: {
    position: 'absolute',
    top: 94,
    left: (WIDTH - BADGE_SIZE) / 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.brandSurface,
  },
}));
