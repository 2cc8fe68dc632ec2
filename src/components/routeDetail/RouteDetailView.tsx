import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTrack } from '../../geometry/track';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePremiumAction } from '../../hooks/usePremium';
import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import type { Hazard, Route } from '../../lib/api.gen';
import { AnalysisConfirmSheet } from '../analysis/AnalysisConfirmSheet';
import { Button, ButtonRow, IconButton } from '../common';
import { ExportSheet } from '../export/ExportSheet';
import { ScoreBadge } from '../routes/ScoreBadge';
import { PointSheet } from './PointSheet';
import { AnalysisBanner, PastAnalysisBanner } from './RouteBanners';
import { RouteDetailMap } from './RouteDetailMap';
import { RouteHeading } from './RouteHeading';
import { RouteMenu } from './RouteMenu';
import { RoutePanel, useDefaultPanelHeight } from './RoutePanel';
import { RouteReport } from './RouteReport';
import { ScoreSheet } from './ScoreSheet';
import { useRouteCamera } from './useRouteCamera';
import { useRouteSelection } from './useRouteSelection';

interface RouteDetailViewProps {
  route: Route;
  /** Set for an analysis from the history, which is shown as it was and cannot be changed. */
  pastAnalysisId?: string;
}

export function RouteDetailView({ route, pastAnalysisId }: RouteDetailViewProps) {
  const { t } = useTranslation(['route', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runPremiumAction = usePremiumAction();
  const { startAnalysis, isStarting, confirmation } = useStartAnalysis();
  const routeCamera = useRouteCamera(getTrack(route));
  const selection = useRouteSelection(getTrack(route), routeCamera);
  const [openSheet, setOpenSheet] = useState<'menu' | 'score' | 'export' | null>(null);
  const [panelHeight, setPanelHeight] = useState(useDefaultPanelHeight());
  const [pointSheetHeight, setPointSheetHeight] = useState(panelHeight);

  const { id: routeId, analysis } = route;
  const { inspectedPoint } = selection;
  const isPast = pastAnalysisId !== undefined;
  const closeSheet = () => setOpenSheet(null);
  const openScore = () => setOpenSheet('score');
  const openMenu = isPast ? undefined : () => setOpenSheet('menu');

  function openAlternatives(hazard?: Hazard) {
    runPremiumAction('alternatives', () =>
      navigation.navigate('Alternatives', { routeId, hazardId: hazard?.id }),
    );
  }

  const mainButton = analysis ? (
    <Button
      icon="tray-arrow-up"
      label={t('actions.export')}
      onPress={() => runPremiumAction('export', () => setOpenSheet('export'))}
      testID="export-button"
    />
  ) : (
    <Button
      icon="shield-search"
      label={t('actions.analyse')}
      disabled={!isOnline}
      isLoading={isStarting || route.status === 'analysing'}
      onPress={() => startAnalysis(route)}
      testID="analyse-route-button"
    />
  );

  return (
    <>
      <RouteDetailMap
        route={route}
        routeCamera={routeCamera}
        selection={selection}
        bottomInset={inspectedPoint ? pointSheetHeight : panelHeight}
        onOpenMenu={openMenu}
      />
      <RoutePanel
        heading={<RouteHeading route={route} onScorePress={openScore} />}
        title={route.name}
        headerAccessory={
          <>
            {openMenu && (
              <IconButton
                icon="dots-horizontal"
                label={t('common:actions.more')}
                onPress={openMenu}
              />
            )}
            {analysis && (
              <ScoreBadge score={analysis.score} onPress={openScore} testID="header-score" />
            )}
          </>
        }
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="play"
              label={t('actions.preview')}
              onPress={() =>
                navigation.navigate('RideThrough', { routeId, analysisId: pastAnalysisId })
              }
              testID="ride-through-button"
            />
            {!isPast && mainButton}
          </ButtonRow>
        }
        isHidden={inspectedPoint !== null}
        onHeightChange={setPanelHeight}
      >
        <RouteReport
          route={route}
          selection={selection}
          statusBanner={
            isPast && analysis ? (
              <PastAnalysisBanner analysis={analysis} />
            ) : (
              <AnalysisBanner
                route={route}
                isStarting={isStarting}
                onAnalyse={() => startAnalysis(route)}
              />
            )
          }
        />
      </RoutePanel>
      {inspectedPoint && (
        <PointSheet
          route={route}
          point={inspectedPoint}
          selection={selection}
          onFindDetour={isPast ? undefined : openAlternatives}
          onHeightChange={setPointSheetHeight}
        />
      )}
      <RouteMenu
        route={route}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onAnalyse={request => startAnalysis(route, request)}
        onOpenAlternatives={() => openAlternatives()}
      />
      {analysis && (
        <ScoreSheet analysis={analysis} isOpen={openSheet === 'score'} onClose={closeSheet} />
      )}
      <ExportSheet route={route} isOpen={openSheet === 'export'} onClose={closeSheet} />
      <AnalysisConfirmSheet {...confirmation} />
    </>
  );
}
