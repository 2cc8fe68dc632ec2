import { useMemo } from 'react';

import { refineVertices, selectOverviewVertices, type DetailWindow } from '../../geometry/simplify';
import {
  listUncheckedStretches,
  partitionByStyle,
  type ColoredStretch,
} from '../../geometry/stretches';
import type { Track } from '../../geometry/track';
import { calculateVertexBudget, traceStretch } from '../../geometry/trackLines';
import type { Analysis } from '../../lib/api.gen';
import type { MapPolyline } from '../../services';
import { useTheme } from '../../styles';
import { LINE_Z_INDEXES } from './zIndexes';

export const TRACK_WIDTH = 4;

/** Draws the track simplified for the opening zoom, and accurately inside `detailWindow`. */
export function useTrackPolylines(
  track: Track,
  analysis: Analysis | undefined,
  coloredStretches: readonly ColoredStretch[],
  detailWindow: DetailWindow | null,
): MapPolyline[] {
  const { colors } = useTheme();
  const stretches = useMemo(
    () => partitionByStyle(track.lengthM, coloredStretches, listUncheckedStretches(analysis)),
    [track, coloredStretches, analysis],
  );
  const vertexBudget = calculateVertexBudget(track, stretches.length);
  const overviewIndexes = useMemo(
    () => selectOverviewVertices(track, vertexBudget),
    [track, vertexBudget],
  );

  return useMemo(() => {
    const vertexIndexes = detailWindow
      ? refineVertices(track, overviewIndexes, detailWindow)
      : overviewIndexes;
    return stretches.flatMap(stretch =>
      traceStretch(track, vertexIndexes, stretch).map((coordinates, lineIndex) => ({
        id: `track:${stretch.startDistanceM}:${lineIndex}`,
        coordinates,
        color: stretch.color ?? (stretch.isUnchecked ? colors.unchecked : colors.track),
        width: TRACK_WIDTH,
        casingColor: colors.background,
        isDashed: stretch.isUnchecked,
        zIndex: stretch.color ? LINE_Z_INDEXES.coloredStretch : LINE_Z_INDEXES.track,
      })),
    );
  }, [track, stretches, overviewIndexes, detailWindow, colors]);
}
