import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAlternatives, useApplyAlternative } from '../../hooks/useAlternatives';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import type { Analysis, Hazard, Route } from '../../lib/api.gen';
import { radii } from '../../styles';
import { BackButton, Banner, Button, OfflineBanner, QueryState, Skeleton } from '../common';
import { getHazards } from '../hazards/hazardGroups';
import { HazardList } from '../hazards/HazardList';
import { MapPanel } from '../map/MapPanel';
import { MapTopBar } from '../map/MapTopBar';
import { RouteMap } from '../map/RouteMap';
import { AlternativeResults } from './AlternativeResults';
import { DetourMap } from './DetourMap';
import { HazardSwitcher } from './HazardSwitcher';
import { useHazardChoice } from './useHazardChoice';

const CARD_SKELETON_HEIGHT = 116;

interface AlternativesViewProps {
  route: Route;
  initialHazardId?: string;
}

export function AlternativesView({ route, initialHazardId }: AlternativesViewProps) {
  const { hazard, chooseHazard } = useHazardChoice(getHazards(route), initialHazardId);
  const navigation = useNavigation();
  const application = useApplyAlternative(route.id);
  return (
    <>
      {hazard && route.analysis ? (
        <HazardAlternatives
          route={route}
          analysis={route.analysis}
          hazard={hazard}
          onHazardChange={chooseHazard}
          isApplying={application.isPending}
          onApply={id => application.mutate(id, { onSuccess: () => navigation.goBack() })}
        />
      ) : (
        <RemainingHazards route={route} onHazardPress={chooseHazard} />
      )}
      <MapTopBar leading={<BackButton variant="floating" />} />
    </>
  );
}

interface HazardAlternativesProps {
  route: Route;
  analysis: Analysis;
  hazard: Hazard;
  onHazardChange: (hazard: Hazard) => void;
  isApplying: boolean;
  onApply: (alternativeId: string) => void;
}

function HazardAlternatives({
  route,
  analysis,
  hazard,
  onHazardChange,
  isApplying,
  onApply,
}: HazardAlternativesProps) {
  const { t } = useTranslation('explore');
  const isOnline = useIsOnline();
  const query = useAlternatives(route, hazard.id);
  const { startAnalysis, isStarting } = useStartAnalysis();
  const [panelHeight, setPanelHeight] = useState(0);
  const [chosenId, setChosenId] = useState<string>();
  const { items: alternatives, betterStart } = query.data ?? {};
  const selected = alternatives?.find(({ id }) => id === chosenId) ?? alternatives?.[0];

  function describeStatus(): string | null {
    if (alternatives) {
      return selected ? t('alternatives.found', { count: alternatives.length }) : null;
    }
    if (query.error || query.isPaused) {
      return null;
    }
    return t(query.isReanalysing ? 'alternatives.reanalysing' : 'alternatives.searching');
  }

  const footer = selected ? (
    <Button
      label={t('alternatives.apply')}
      disabled={!isOnline}
      isLoading={isApplying}
      onPress={() => onApply(selected.id)}
      testID="apply-detour"
    />
  ) : (
    betterStart && (
      <Button
        label={t('alternatives.useStart')}
        disabled={!isOnline}
        isLoading={isStarting}
        onPress={() => startAnalysis(route, { startAt: betterStart.startAt })}
        testID="use-better-start"
      />
    )
  );

  return (
    <>
      <DetourMap
        route={route}
        hazard={hazard}
        alternatives={alternatives}
        selected={selected}
        onSelect={setChosenId}
        bottomInset={panelHeight}
      />
      <MapPanel
        header={
          <HazardSwitcher
            hazards={analysis.hazards}
            hazard={hazard}
            status={describeStatus()}
            onChange={onHazardChange}
          />
        }
        footer={footer}
        onHeightChange={setPanelHeight}
      >
        {query.data && <OfflineBanner />}
        <QueryState
          query={query}
          skeleton={
            <>
              <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.card} />
              <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.card} />
            </>
          }
        >
          {page => (
            <AlternativeResults
              page={page}
              analysis={analysis}
              hazard={hazard}
              selectedId={selected?.id}
              onSelect={setChosenId}
            />
          )}
        </QueryState>
      </MapPanel>
    </>
  );
}

interface RemainingHazardsProps {
  route: Route;
  onHazardPress: (hazard: Hazard) => void;
}

/** Shown when a re-analysis no longer has the hazard that the rider came for. */
function RemainingHazards({ route, onHazardPress }: RemainingHazardsProps) {
  const { t } = useTranslation(['explore', 'route']);
  const { top } = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const { analysis } = route;
  const caveats = (analysis?.changes?.notRecheckedSources ?? []).map(source =>
    t(`route:changes.notRechecked.${source}`),
  );
  return (
    <>
      <RouteMap
        route={route}
        insets={{ top, bottom: panelHeight }}
        onHazardPress={onHazardPress}
        style={StyleSheet.absoluteFill}
      />
      <MapPanel onHeightChange={setPanelHeight}>
        <Banner
          icon="information-outline"
          tone={caveats.length > 0 ? 'warning' : 'accent'}
          title={t('alternatives.hazardGone')}
          message={caveats.join(' · ')}
          testID="hazard-gone"
        />
        {analysis && <HazardList analysis={analysis} onHazardPress={onHazardPress} />}
      </MapPanel>
    </>
  );
}
