import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { Skeleton, useBottomPadding } from '../common';

interface MapSkeletonProps extends PropsWithChildren {
  /** Defaults to the height of the children. */
  panelHeight?: number;
}

/** The placeholder of a full-screen map, with its children in a panel at the bottom. */
export function MapSkeleton({ panelHeight, children }: MapSkeletonProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  return (
    <View>
      <Skeleton height={height} radius={0} />
      <View style={[styles.panel, { height: panelHeight, paddingBottom }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.lg,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
