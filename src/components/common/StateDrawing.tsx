import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 168;
const ICON_SIZE = 46;

/** Mountains and a dotted track, with `icon` riding on it. */
export function StateDrawing({ icon }: { icon: IconName }) {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden>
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
      <Icon
        name={icon}
        size={ICON_SIZE}
        color={isDark ? 'text' : 'onPrimary'}
        style={styles.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 72, left: (WIDTH - ICON_SIZE) / 2 },
});
