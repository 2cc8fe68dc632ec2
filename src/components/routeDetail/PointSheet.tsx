import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listPasses } from '../../geometry/passes';
import { describePoint } from '../../geometry/pointDetails';
import { getTrack } from '../../geometry/track';
import { useBackPress } from '../../hooks/useBackPress';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Hazard, Route } from '../../lib/api.gen';
import { Button, Chip, ChipRow } from '../common';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { HazardCard } from '../hazards/HazardCard';
import { PointNotes } from '../hazards/PointNotes';
import { MapPanel } from '../map/MapPanel';
import { SampleSummary } from '../weather/SampleSummary';
import { findSampleAt } from '../weather/weatherSections';
import { PointFigures } from './PointFigures';
import type { RouteSelection, SelectedPoint } from './useRouteSelection';

interface PointSheetProps {
  route: Route;
  point: SelectedPoint;
  selection: RouteSelection;
  /** Absent on a past analysis. */
  onFindDetour?: (hazard: Hazard) => void;
  onHeightChange: (height: number) => void;
}

/** During a drag only the figures follow the cursor, so the profile stays under the finger. */
export function PointSheet({
  route,
  point,
  selection,
  onFindDetour,
  onHeightChange,
}: PointSheetProps) {
  const { t } = useTranslation(['explore', 'common']);
  const isOnline = useIsOnline();
  const { isShort } = useWindowClass();
  useBackPress(true, selection.closeSheet);

  const { hazards, notices, road } = describePoint(route, point.distanceM);
  const mainHazard = hazards.find(({ id }) => id === point.hazardId) ?? hazards[0];
  const weatherSample = findSampleAt(
    route.analysis?.weather?.details?.samples ?? [],
    point.distanceM,
  );
  const isWeather = mainHazard?.type === 'weather';
  const detourIcon = isWeather ? 'clock-outline' : 'directions-fork';
  const detourLabel = t(isWeather ? 'point.findBetterStart' : 'point.findDetour');
  const mainHazardCard = mainHazard && <HazardCard hazard={mainHazard} />;
  // On a short window the figures would push the pressed hazard out of view.
  const isHazardFirst = isShort && point.hazardId !== undefined;

  return (
    <MapPanel
      header={
        <ElevationProfile route={route} testID="point-profile" {...selection.profileInteraction} />
      }
      footer={
        mainHazard &&
        onFindDetour && (
          <Button
            variant="secondary"
            icon={isOnline ? detourIcon : 'cloud-off-outline'}
            label={isOnline ? detourLabel : t('common:offline.title')}
            disabled={!isOnline}
            onPress={() => onFindDetour(mainHazard)}
            testID="find-detour"
          />
        )
      }
      onHeightChange={onHeightChange}
      onClose={selection.closeSheet}
      testID="point-sheet"
    >
      {isHazardFirst && mainHazardCard}
      <PassChoice route={route} distanceM={point.distanceM} onSelect={selection.selectDistance} />
      <PointFigures
        key={point.distanceM}
        route={route}
        cursorM={selection.cursorM}
        initialDistanceM={point.distanceM}
      />
      {!isHazardFirst && mainHazardCard}
      {hazards
        .filter(hazard => hazard !== mainHazard)
        .map(hazard => (
          <HazardCard
            key={hazard.id}
            hazard={hazard}
            onPress={() => selection.selectHazard(hazard)}
          />
        ))}
      {weatherSample && <SampleSummary sample={weatherSample} />}
      <PointNotes isUnchecked={!road} notices={notices} />
    </MapPanel>
  );
}

interface PassChoiceProps {
  route: Route;
  distanceM: number;
  onSelect: (distanceM: number) => void;
}

/** Renders nothing where the route passes only once. */
function PassChoice({ route, distanceM, onSelect }: PassChoiceProps) {
  const { t } = useTranslation('explore');
  const { formatPosition } = useFormatter();
  const track = getTrack(route);
  const passesM = useMemo(() => listPasses(track, distanceM), [track, distanceM]);
  if (passesM.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      {passesM.map((passM, index) => (
        <Chip
          key={index}
          label={t('point.pass', { number: index + 1, position: formatPosition(passM) })}
          isSelected={passM === distanceM}
          onPress={() => onSelect(passM)}
          testID={`pass-${index + 1}`}
        />
      ))}
    </ChipRow>
  );
}
