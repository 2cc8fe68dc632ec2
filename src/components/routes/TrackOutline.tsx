import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, radii, useTheme } from '../../styles';
import { createOutlinePath, projectOutlines } from '../../utils/outline';
import { Icon } from '../common';

const PADDING_RATIO = 0.14;

interface TrackOutlineProps {
  /** Encoded polylines. Without any, a placeholder icon is drawn. */
  outlines: readonly string[];
  size: number;
}

export function TrackOutline({ outlines, size }: TrackOutlineProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const path = useMemo(() => {
    const padding = size * PADDING_RATIO;
    return createOutlinePath(projectOutlines(outlines, { width: size, height: size, padding }));
  }, [outlines, size]);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {path ? (
        <Svg width={size} height={size}>
          <Path
            d={path}
            fill="none"
            stroke={colors.track}
            strokeWidth={2}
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
