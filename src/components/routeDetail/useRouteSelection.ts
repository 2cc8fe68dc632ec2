import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { listPasses, projectOntoTrack } from '../../geometry/passes';
import type { Stretch } from '../../geometry/stretches';
import { getCoordinateAt, type Track } from '../../geometry/track';
import type { Hazard } from '../../lib/api.gen';
import type { Coordinate } from '../../services';
import { calculateMetresPerPoint } from '../../services/mapCamera';
import type { ProfileInteraction } from '../elevation/useProfileGesture';
import type { RouteCamera } from './useRouteCamera';

const PRESS_RADIUS_POINTS = 32;
/** A finding is inspected just inside its start, so the road shown is its own. */
const ENTRY_OFFSET_M = 2;

export interface SelectedPoint {
  distanceM: number;
  hazardId?: string;
}

export type RouteSelection = ReturnType<typeof useRouteSelection>;

/** The one selection of the map, the profile and the list. It outlasts the point sheet. */
export function useRouteSelection(track: Track, routeCamera: RouteCamera) {
  const cursorM = useSharedValue<number | null>(null);
  const [point, setPoint] = useState<SelectedPoint | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPoint(nextPoint: SelectedPoint | null) {
    cursorM.set(nextPoint?.distanceM ?? null);
    setPoint(nextPoint);
    setIsSheetOpen(nextPoint !== null);
  }

  function selectStretch(stretch: Stretch, hazardId?: string) {
    const distanceM = Math.min(stretch.startDistanceM + ENTRY_OFFSET_M, stretch.endDistanceM);
    selectPoint({ distanceM, hazardId });
    routeCamera.showStretch(stretch);
  }

  const selectHazard = (hazard: Hazard) => selectStretch(hazard, hazard.id);
  const selectDistance = (distanceM: number) => selectPoint({ distanceM });

  /** Selects the first pass near `coordinate`. Away from the track it clears the selection. */
  function selectCoordinate(coordinate: Coordinate) {
    const viewport = routeCamera.getViewport();
    const { distanceM, offsetM } = projectOntoTrack(track, coordinate);
    if (viewport && offsetM > PRESS_RADIUS_POINTS * calculateMetresPerPoint(viewport)) {
      selectPoint(null);
      return;
    }
    selectDistance(Math.min(...listPasses(track, distanceM)));
    routeCamera.showCoordinate(getCoordinateAt(track, distanceM));
  }

  const profileInteraction: ProfileInteraction = {
    cursorM,
    selectedHazardId: point?.hazardId,
    onHazardPress: selectHazard,
    onScrubStart() {
      setPoint(point && { distanceM: point.distanceM });
      routeCamera.showRoute();
    },
    onPositionSelect(distanceM) {
      selectDistance(distanceM);
      routeCamera.showRoute();
    },
  };

  return {
    cursorM,
    hazardId: point?.hazardId,
    /** The selected point while its sheet is open. */
    inspectedPoint: isSheetOpen ? point : null,
    profileInteraction,
    selectCoordinate,
    selectDistance,
    selectHazard,
    selectStretch,
    closeSheet: () => setIsSheetOpen(false),
  };
}
