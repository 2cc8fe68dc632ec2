import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../styles';

export function Logo({ size = 52 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Rect width={64} height={64} rx={17} fill={colors.brandSurface} />
      <Path
        d="M16 18 29 45q3 5 6 0"
        stroke={colors.primary}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M39 37 48 18"
        stroke={colors.onFill}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray="5 11"
      />
    </Svg>
  );
}
