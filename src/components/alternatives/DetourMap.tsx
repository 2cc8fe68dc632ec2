import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listHazardStretches } from '../../geometry/stretches';
import { getTrack, listCoordinates } from '../../geometry/track';
import type { Alternative, Hazard, Route } from '../../lib/api.gen';
import { spacing, useTheme } from '../../styles';
import { decodePolyline } from '../../utils/polyline';
import { getHazards } from '../hazards/hazardGroups';
import { useHazardLineColors } from '../hazards/useHazardLineColors';
import { createStretchCamera } from '../map/cameras';
import { RouteMap } from '../map/RouteMap';
import { TRACK_WIDTH } from '../map/useTrackPolylines';
import { LINE_Z_INDEXES } from '../map/zIndexes';

interface DetourMapProps {
  route: Route;
  hazard: Hazard;
  alternatives: readonly Alternative[] | undefined;
  selected: Alternative | undefined;
  onSelect: (alternativeId: string) => void;
  onHazardChange: (hazard: Hazard) => void;
  bottomInset: number;
}

/** Shows a hazard and its detours. The section that the selected one replaces is grey. */
export function DetourMap({
  route,
  hazard,
  alternatives,
  selected,
  onSelect,
  onHazardChange,
  bottomInset,
}: DetourMapProps) {
  const { colors } = useTheme();
  const lineColors = useHazardLineColors();
  const insets = useSafeAreaInsets();
  const track = getTrack(route);
  const hazards = getHazards(route);

  const detours = useMemo(
    () =>
      (alternatives ?? []).map(({ id, polyline }) => ({
        id,
        coordinates: decodePolyline(polyline),
      })),
    [alternatives],
  );
  const polylines = useMemo(
    () =>
      detours.map(detour => ({
        ...detour,
        onPress: () => onSelect(detour.id),
        ...(detour.id === selected?.id
          ? {
              color: colors.primary,
              casingColor: colors.text,
              width: TRACK_WIDTH + 2,
              zIndex: LINE_Z_INDEXES.selectedDetour,
            }
          : {
              color: colors.trackMuted,
              casingColor: colors.track,
              width: TRACK_WIDTH - 1,
              zIndex: LINE_Z_INDEXES.detour,
            }),
      })),
    [detours, selected, onSelect, colors],
  );
  const stretches = useMemo(
    () => [
      ...listHazardStretches([hazard], lineColors),
      ...(selected ? [{ ...selected, color: colors.unchecked }] : []),
      ...listHazardStretches(hazards, lineColors),
    ],
    [hazard, hazards, lineColors, selected, colors],
  );
  const selectedCoordinates = detours.find(({ id }) => id === selected?.id)?.coordinates;
  const camera = useMemo(() => {
    const replacedCoordinates = selected ? listCoordinates(track, selected) : [];
    return createStretchCamera(
      track,
      hazard,
      replacedCoordinates.concat(selectedCoordinates ?? []),
    );
  }, [track, selected, hazard, selectedCoordinates]);

  return (
    <RouteMap
      route={route}
      selectedHazardId={hazard.id}
      onHazardPress={onHazardChange}
      stretches={stretches}
      polylines={polylines}
      camera={camera}
      insets={{ top: insets.top + spacing.sm, bottom: bottomInset }}
      style={StyleSheet.absoluteFill}
      testID="detour-map"
    />
  );
}
