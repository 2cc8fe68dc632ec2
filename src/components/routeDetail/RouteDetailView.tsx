import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getTrack } from '../../geometry/track';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePremiumAction } from '../../hooks/usePremium';
import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import type { Hazard, Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { AnalysisConfirmSheet } from '../analysis/AnalysisConfirmSheet';
import { IconButton, type ButtonProps } from '../common';
import { ExportSheet } from '../export/ExportSheet';
import { ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';
import { ChangesRow } from './ChangesRow';
import { NewerAnalysisCard } from './NewerAnalysisCard';
import { calculateDefaultPanelHeight } from './panelHeight';
import { PointSheet } from './PointSheet';
import { AnalysisBanner, PastAnalysisBanner } from './RouteBanners';
import { RouteDetailMap } from './RouteDetailMap';
import { RouteFooter } from './RouteFooter';
import { RouteHeading } from './RouteHeading';
import { RouteMenu } from './RouteMenu';
import { RoutePanel, type RoutePanelHandle } from './RoutePanel';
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
  const panelRef = useRef<RoutePanelHandle>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'score' | 'export' | null>(null);
  const windowHeight = useWindowDimensions().height;
  const [panelHeight, setPanelHeight] = useState(calculateDefaultPanelHeight(windowHeight));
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

  const mainAction: ButtonProps = analysis
    ? {
        icon: 'tray-arrow-up',
        label: t('actions.export'),
        onPress: () => runPremiumAction('export', () => setOpenSheet('export')),
        testID: 'export-button',
      }
    : {
        icon: 'shield-search',
        label: t('actions.analyse'),
        disabled: !isOnline,
        isLoading: isStarting || route.status === 'analysing',
        onPress: () => startAnalysis(route),
        testID: 'analyse-route-button',
      };

  return (
    <>
      <RouteDetailMap
        route={route}
        routeCamera={routeCamera}
        selection={selection}
        bottomInset={inspectedPoint ? pointSheetHeight : panelHeight}
        onOpenMenu={openMenu}
        onLayerShow={() => panelRef.current?.lowerPanel()}
      />
      <RoutePanel
        ref={panelRef}
        heading={<RouteHeading route={route} onScorePress={openScore} />}
        notes={
          <>
            {analysis && <ScoreNotes summary={analysis} style={styles.notes} />}
            {analysis?.changes && (
              <ChangesRow
                analysis={analysis}
                changes={analysis.changes}
                onHazardPress={selection.selectHazard}
              />
            )}
            {!isPast && <NewerAnalysisCard route={route} />}
          </>
        }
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
          <RouteFooter
            mainAction={isPast ? undefined : mainAction}
            onRideThrough={() =>
              navigation.navigate('RideThrough', { routeId, analysisId: pastAnalysisId })
            }
          />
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

const styles = StyleSheet.create({
  notes: { marginBottom: spacing.sm },
});
