import { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, radii, useTheme } from '../../styles';
import { createOutlinePath, projectOutlines } from '../../utils/outline';
import { Icon } from '../common';

const PADDING_RATIO = 0.14;

interface TrackOutlineProps {
  /** Encoded polylines. Without any, a placeholder icon is drawn. */
  outlines: readonly string[];
  width: number;
  /** Defaults to `width`. */
  height?: number;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function TrackOutline({
  outlines,
  width,
  height = width,
  strokeWidth = 2,
  style,
}: TrackOutlineProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const path = useMemo(() => {
    const padding = Math.min(width, height) * PADDING_RATIO;
    return createOutlinePath(projectOutlines(outlines, { width, height, padding }));
  }, [outlines, width, height]);

  return (
    <View aria-hidden style={[styles.tile, { width, height }, style]}>
      {path ? (
        <Svg width={width} height={height}>
          <Path
            d={path}
            fill="none"
            stroke={colors.track}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="map-marker-path" size={28} color="track" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
  },
}));
