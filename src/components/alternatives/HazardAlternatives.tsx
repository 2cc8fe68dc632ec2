import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlternatives } from '../../hooks/useAlternatives';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import type { Analysis, Hazard, Route } from '../../lib/api.gen';
import { radii } from '../../styles';
import { Button, OfflineBanner, QueryState, Skeleton } from '../common';
import { MapPanel } from '../map/MapPanel';
import { AlternativeResults } from './AlternativeResults';
import { DetourMap } from './DetourMap';
import { HazardSwitcher } from './HazardSwitcher';

const CARD_SKELETON_HEIGHT = 116;

interface HazardAlternativesProps {
  route: Route;
  analysis: Analysis;
  hazard: Hazard;
  onHazardChange: (hazard: Hazard) => void;
  isApplying: boolean;
  onApply: (alternativeId: string) => void;
}

export function HazardAlternatives({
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
        onHazardChange={onHazardChange}
        bottomInset={panelHeight}
      />
      <MapPanel
        header={
          <HazardSwitcher
            analysis={analysis}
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
