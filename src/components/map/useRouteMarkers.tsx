import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { sortBySeverity } from '../../geometry/stretches';
import { getCoordinateAt, getVertex, measureDistance, type Track } from '../../geometry/track';
import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard } from '../../lib/api.gen';
import type { MapCamera, MapMarker } from '../../services';
import { getNextHazard } from '../hazards/hazardGroups';
import { HazardPin } from '../hazards/HazardPin';
import { createClusterIndex, createSeparationCamera } from './clusterIndex';
import { TrackEndDot } from './markerViews';
import { MARKER_Z_INDEXES } from './zIndexes';

const MAP_PIN_SIZE = 30;
/** A route that ends this near its start is a loop, and one marker stands for both ends. */
const LOOP_RADIUS_M = 100;

export function useTrackEndMarkers(track: Track): MapMarker[] {
  const { t } = useTranslation('route');
  const start = getVertex(track, 0);
  const finish = getCoordinateAt(track, track.lengthM);
  const ends =
    measureDistance(start, finish) <= LOOP_RADIUS_M
      ? ([{ id: 'startAndFinish', icon: 'play', coordinate: start }] as const)
      : ([
          { id: 'finish', icon: 'flag-checkered', coordinate: finish },
          { id: 'start', icon: 'play', coordinate: start },
        ] as const);
  return ends.map(({ id, icon, coordinate }) => ({
    id,
    coordinate,
    content: <TrackEndDot icon={icon} />,
    contentKey: icon,
    zIndex: MARKER_Z_INDEXES.trackEnd,
    accessibilityLabel: t(`map.${id}`),
  }));
}

interface HazardMarkerOptions {
  /** An integer. */
  zoom: number;
  selectedHazardId?: string;
  onHazardPress?: (hazard: Hazard) => void;
  /** Called with a camera that separates the pins of a pressed group. */
  onGroupPress: (camera: MapCamera) => void;
}

/** A group's pin sits on its selected or most severe hazard, never on a centroid off the track. */
export function useHazardMarkers(
  routeHazards: readonly Hazard[],
  { zoom, selectedHazardId, onHazardPress, onGroupPress }: HazardMarkerOptions,
): MapMarker[] {
  const { t } = useTranslation(['route', 'score']);
  const { formatPosition } = useFormatter();
  const listPins = useMemo(() => createClusterIndex(routeHazards), [routeHazards]);
  const pins = useMemo(() => listPins(zoom), [listPins, zoom]);

  return pins.map(({ items, separationZoom }) => {
    const hazards = sortBySeverity(items);
    const selectedHazard = hazards.find(({ id }) => id === selectedHazardId);
    const hazard = selectedHazard ?? hazards[0]!;
    const name = `${t(`score:hazardType.${hazard.type}`)}, ${formatPosition(hazard.startDistanceM)}`;

    function handlePress() {
      if (separationZoom === null) {
        onHazardPress?.(getNextHazard(hazards, selectedHazardId));
      } else {
        onGroupPress(createSeparationCamera(hazards, separationZoom));
      }
    }

    return {
      id: hazard.id,
      coordinate: { lat: hazard.lat, lon: hazard.lon },
      content: (
        <HazardPin hazards={hazards} size={MAP_PIN_SIZE} selectedHazardId={selectedHazardId} />
      ),
      contentKey: `${hazards.length}:${selectedHazard !== undefined}`,
      zIndex: selectedHazard
        ? MARKER_Z_INDEXES.selectedHazard
        : MARKER_Z_INDEXES.hazard + hazard.severity,
      accessibilityLabel:
        hazards.length > 1 ? t('map.pinGroup', { name, count: hazards.length - 1 }) : name,
      testID: `map-pin-${hazard.type}`,
      onPress: handlePress,
    };
  });
}
