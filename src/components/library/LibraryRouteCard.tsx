import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useUser';
import type { RouteSummary } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { countRemainingAnalyses } from '../../utils/quota';
import { Divider, LabelBlock, PillButton, Row } from '../common';
import { RouteCard } from '../routes/RouteCard';
import { ProgressCaption } from './ProgressCaption';

interface LibraryRouteCardProps {
  route: RouteSummary;
  onOpenMenu: () => void;
  onAnalyse: () => void;
  isAnalyseDisabled: boolean;
}

export function LibraryRouteCard({ onOpenMenu, ...promptProps }: LibraryRouteCardProps) {
  const { route } = promptProps;
  const { t } = useTranslation('score');
  const navigation = useNavigation();
  const needsAnalysis = route.status === 'pending' || route.status === 'failed';
  return (
    <RouteCard
      route={route}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      onOpenMenu={onOpenMenu}
      detail={
        route.status === 'analysing' ? <ProgressCaption text={t('status.analysing')} /> : undefined
      }
      footer={needsAnalysis && <AnalysisPrompt {...promptProps} />}
    />
  );
}

function AnalysisPrompt({
  route,
  onAnalyse,
  isAnalyseDisabled,
}: Omit<LibraryRouteCardProps, 'onOpenMenu'>) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  return (
    <>
      <Divider />
      <Row style={styles.prompt}>
        <LabelBlock description={usePromptText(route)} />
        <PillButton
          label={t('card.analyse')}
          icon="shield-search"
          isHighlighted
          disabled={!isOnline || isAnalyseDisabled}
          accessibilityHint={route.name}
          onPress={onAnalyse}
          testID="route-card-analyse"
        />
      </Row>
    </>
  );
}

function usePromptText({ status, analysisSummary }: RouteSummary): string {
  const { t } = useTranslation(['library', 'common']);
  const { formatDate } = useFormatter();
  const user = useUser();
  const isOnline = useIsOnline();
  // After a failed re-analysis the card still has a score, whose age matters most.
  if (analysisSummary) {
    return t('card.previousResult', { date: formatDate(analysisSummary.createdAt) });
  }
  if (countRemainingAnalyses(user) === 0) {
    return t('card.quotaUsed', { date: formatDate(user.quotaResetsAt) });
  }
  if (!isOnline) {
    return t('common:offline.title');
  }
  return t(status === 'failed' ? 'card.failed' : 'card.unchecked');
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
