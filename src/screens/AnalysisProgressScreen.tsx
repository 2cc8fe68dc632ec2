import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnalysisConfirmSheet } from '../components/analysis/AnalysisConfirmSheet';
import { ProgressOutline } from '../components/analysis/ProgressOutline';
import { ProgressStepList } from '../components/analysis/ProgressStepList';
import { calculateProgressFraction } from '../components/analysis/progressSteps';
import { Button, OfflineBanner, QueryState, Screen, Skeleton, Text } from '../components/common';
import { getTrack } from '../geometry/track';
import { useAnalysisProgress } from '../hooks/useAnalysisProgress';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteDetail } from '../hooks/useRouteDetail';
import { useStartAnalysis } from '../hooks/useStartAnalysis';
import { createRouteDetailAction } from '../navigation/routeDetailAction';
import type { ScreenProps } from '../navigation/types';
import { radii, spacing } from '../styles';

/** How long the finished steps stay in view before Route Detail opens. */
const RESULT_DISPLAY_MS = 1100;

export function AnalysisProgressScreen({
  navigation,
  route: { params },
}: ScreenProps<'AnalysisProgress'>) {
  const { routeId, request } = params;
  const { t } = useTranslation(['analysis', 'common']);
  const { formatDistance } = useFormatter();
  const progressQuery = useAnalysisProgress(routeId);
  const { data: route, isFetching: isFetchingRoute } = useRouteDetail(routeId);
  const { startAnalysis, isStarting, confirmation } = useStartAnalysis();
  const status = progressQuery.data?.status;
  useAnnouncement(status && t(`title.${status}`));
  const canStart = status === 'failed' || status === 'pending';
  const isUnavailable = !status && (progressQuery.isError || progressQuery.isPaused);
  const canOpenDetail = useIsFocused() && status === 'analysed' && !isFetchingRoute;

  useEffect(() => {
    if (canOpenDetail) {
      const timer = setTimeout(
        () => navigation.dispatch(state => createRouteDetailAction(state, routeId)),
        RESULT_DISPLAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [canOpenDetail, navigation, routeId]);

  const note = status && (
    <Text variant="secondary" color="textMuted" align="center">
      {t(`note.${status}`)}
    </Text>
  );

  return (
    <Screen
      footer={
        canStart && (
          <>
            {note}
            <Button
              label={t(status === 'failed' ? 'common:actions.retry' : 'analyse')}
              icon={status === 'failed' ? 'refresh' : 'shield-search'}
              isLoading={isStarting}
              onPress={() => startAnalysis(route ?? { id: routeId }, request)}
              testID="retry-analysis-button"
            />
          </>
        )
      }
      contentStyle={styles.content}
      testID="analysis-progress-screen"
    >
      {!isUnavailable && (
        <ProgressOutline
          track={route && getTrack(route)}
          fraction={progressQuery.data ? calculateProgressFraction(progressQuery.data) : 0}
        />
      )}
      <QueryState query={progressQuery} skeleton={<ProgressSkeleton />}>
        {progress => (
          <>
            <View>
              <Text role="heading" variant="title" align="center">
                {t(`title.${progress.status}`)}
              </Text>
              <Text variant="secondary" color="textMuted" align="center" numberOfLines={2}>
                {route ? `${route.name} · ${formatDistance(route.distanceM)}` : ' '}
              </Text>
            </View>
            <OfflineBanner message={progress.status === 'analysing' ? t('offline') : undefined} />
            <ProgressStepList progress={progress} />
            {!canStart && note}
          </>
        )}
      </QueryState>
      <AnalysisConfirmSheet {...confirmation} />
    </Screen>
  );
}

function ProgressSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="55%" height={24} />
      <Skeleton width="45%" />
      <Skeleton height={192} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  skeleton: { alignItems: 'center', gap: spacing.md },
});
