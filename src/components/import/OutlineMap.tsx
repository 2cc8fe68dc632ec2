import { useMemo } from 'react';

import type { MapViewProps } from '../../services';
import { spacing, useTheme } from '../../styles';
import { calculateBounds, decodePolyline } from '../../utils/polyline';
import { BaseMap } from '../map/BaseMap';
import { TrackEndDot } from '../map/markerViews';
import { TRACK_WIDTH } from '../map/useTrackPolylines';

interface OutlineMapProps extends Pick<MapViewProps, 'accessibilityLabel' | 'style'> {
  /** Encoded polylines. */
  outlines: readonly string[];
}

/** A still map of a track's outline and its start. */
export function OutlineMap({ outlines, ...props }: OutlineMapProps) {
  const { colors } = useTheme();
  const segments = useMemo(() => outlines.map(decodePolyline), [outlines]);
  const start = segments[0]?.[0];
  if (!start) {
    return null;
  }
  return (
    <BaseMap
      isInteractive={false}
      camera={{ bounds: calculateBounds(segments.flat()), padding: spacing.lg }}
      polylines={segments.map((coordinates, index) => ({
        id: `segment-${index}`,
        coordinates,
        color: colors.track,
        casingColor: colors.background,
        width: TRACK_WIDTH,
      }))}
      markers={[
        {
          id: 'start',
          coordinate: start,
          content: <TrackEndDot icon="play" />,
          contentKey: 'play',
        },
      ]}
      {...props}
    />
  );
}
