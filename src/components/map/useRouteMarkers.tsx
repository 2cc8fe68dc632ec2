import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { sortBySeverity } from '../../geometry/stretches';
import { getCoordinateAt, getVertex, measureDistance, type Track } from '../../geometry/track';
import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard } from '../../lib/api.gen';
import type { Coordinate, MapCamera, MapMarker } from '../../services';
import { calculateMetresPerPoint } from '../../services/mapCamera';
import { getNextHazard } from '../hazards/hazardGroups';
import { HazardPin } from '../hazards/HazardPin';
import { createClusterIndex, createSeparationCamera } from './clusterIndex';
import { TrackEndDot } from './markerViews';
import { MARKER_Z_INDEXES } from './zIndexes';

const MAP_PIN_SIZE = 30;
/** A route that ends this near its start is a loop, and one marker stands for both ends. */
const LOOP_RADIUS_M = 100;
/** A pin whose centre is this near a track end covers that end, with its disc or its count. */
const PIN_OVERLAP_POINTS = 24;

/** An end that one of `pins` covers at `zoom` is drawn beside that pin. */
export function useTrackEndMarkers(
  track: Track,
  pins: readonly MapMarker[],
  zoom: number,
): MapMarker[] {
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
  return ends.map(({ id, icon, coordinate }) => {
    const overlapM = PIN_OVERLAP_POINTS * calculateMetresPerPoint({ center: coordinate, zoom });
    const coveringPin = pins.find(pin => measureDistance(pin.coordinate, coordinate) < overlapM);
    const isBesidePin = coveringPin !== undefined;
    return {
      id,
      coordinate: coveringPin?.coordinate ?? coordinate,
      anchor: coveringPin && selectEdgeAnchor(coveringPin.coordinate, coordinate),
      content: <TrackEndDot icon={icon} isBesidePin={isBesidePin} />,
      contentKey: `${icon}:${isBesidePin}`,
      zIndex: MARKER_Z_INDEXES.trackEnd,
      accessibilityLabel: t(`map.${id}`),
    };
  });
}

/** Returns the anchor that puts a marker at `pin` on the side that faces `trackEnd`. */
function selectEdgeAnchor(pin: Coordinate, trackEnd: Coordinate) {
  const eastDeg = trackEnd.lon - pin.lon;
  const northDeg = trackEnd.lat - pin.lat;
  return Math.abs(eastDeg) >= Math.abs(northDeg)
    ? { x: eastDeg > 0 ? 0 : 1, y: 0.5 }
    : { x: 0.5, y: northDeg > 0 ? 1 : 0 };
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
