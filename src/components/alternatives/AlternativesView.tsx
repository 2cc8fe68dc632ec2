import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useApplyAlternative } from '../../hooks/useAlternatives';
import type { Route } from '../../lib/api.gen';
import { BackButton } from '../common';
import { getHazards } from '../hazards/hazardGroups';
import { MapTopBar } from '../map/MapTopBar';
import { HazardAlternatives } from './HazardAlternatives';
import { RemainingHazards } from './RemainingHazards';
import { useHazardChoice } from './useHazardChoice';

interface AlternativesViewProps {
  route: Route;
  initialHazardId?: string;
}

export function AlternativesView({ route: latestRoute, initialHazardId }: AlternativesViewProps) {
  const navigation = useNavigation();
  // The screen keeps its content while it closes, although Apply has replaced the route.
  const [routeBeforeApply, setRouteBeforeApply] = useState<Route | null>(null);
  const route = routeBeforeApply ?? latestRoute;
  const { hazard, chooseHazard } = useHazardChoice(getHazards(route), initialHazardId);
  const { mutate } = useApplyAlternative(route.id);

  function applyDetour(alternativeId: string) {
    setRouteBeforeApply(route);
    mutate(alternativeId, {
      onSuccess: () => navigation.goBack(),
      onError: () => setRouteBeforeApply(null),
    });
  }

  return (
    <>
      {hazard && route.analysis ? (
        <HazardAlternatives
          route={route}
          analysis={route.analysis}
          hazard={hazard}
          onHazardChange={chooseHazard}
          isApplying={routeBeforeApply !== null}
          onApply={applyDetour}
        />
      ) : (
        <RemainingHazards route={route} onHazardPress={chooseHazard} />
      )}
      <MapTopBar leading={<BackButton variant="floating" />} />
    </>
  );
}
