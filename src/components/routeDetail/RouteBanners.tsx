import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Analysis, Route } from '../../lib/api.gen';
import { Banner } from '../common';
import { useWeatherTexts } from '../weather/useWeatherTexts';
import { selectAnalysisPrompt, type AnalysisPrompt } from './analysisStatus';
import { useCoverageMessage } from './useCoverageMessage';

const PROMPT_APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  old: { icon: 'update', tone: 'accent' },
  paceChanged: { icon: 'speedometer', tone: 'accent' },
} as const;

interface AnalysisBannerProps {
  route: Route;
  isStarting: boolean;
  onAnalyse: () => void;
}

/** Shows a running analysis, or why a new one is due. Renders nothing otherwise. */
export function AnalysisBanner({ route, isStarting, onAnalyse }: AnalysisBannerProps) {
  const { t } = useTranslation('route');
  const { formatRelativeTime } = useFormatter();
  const { formatStart } = useWeatherTexts();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { analysis, plannedStartAt } = route;
  const age = analysis ? formatRelativeTime(analysis.createdAt) : '';
  const previousResultNote = analysis && t('banners.previousResult', { age });

  if (route.status === 'analysing') {
    return (
      <Banner
        icon="progress-clock"
        tone="accent"
        title={t('banners.analysing.title')}
        message={previousResultNote ?? t('banners.analysing.message')}
        action={{
          label: t('banners.analysing.action'),
          disabled: !isOnline,
          onPress: () => navigation.navigate('AnalysisProgress', { routeId: route.id }),
        }}
        testID="banner-analysing"
      />
    );
  }

  const messageOverrides: Partial<Record<AnalysisPrompt, string | null>> = {
    failed: previousResultNote,
    old: plannedStartAt && t('banners.old.plannedMessage', { start: formatStart(plannedStartAt) }),
  };
  const prompt = selectAnalysisPrompt(route, new Date());
  return (
    prompt && (
      <Banner
        title={t(`banners.${prompt}.title`, { age })}
        message={messageOverrides[prompt] ?? t(`banners.${prompt}.message`)}
        // Without an analysis, the screen's main button starts one.
        action={
          analysis && {
            label: t('actions.reanalyse'),
            disabled: !isOnline,
            isLoading: isStarting,
            onPress: onAnalyse,
            testID: 'banner-reanalyse',
          }
        }
        testID={`banner-${prompt}`}
        {...PROMPT_APPEARANCES[prompt]}
      />
    )
  );
}

export function PastAnalysisBanner({ analysis: { createdAt, routeId } }: { analysis: Analysis }) {
  const { t } = useTranslation('route');
  const { formatDayTime } = useFormatter();
  const navigation = useNavigation();
  return (
    <Banner
      icon="history"
      tone="warning"
      title={t('banners.past.title', { date: formatDayTime(createdAt) })}
      message={t('banners.past.message')}
      action={{
        label: t('banners.past.action'),
        onPress: () => navigation.dispatch(StackActions.replace('RouteDetail', { routeId })),
        testID: 'open-latest-analysis',
      }}
      testID="banner-past"
    />
  );
}

/** Explains an absent or partial score. Renders nothing for a complete one. */
export function CoverageBanner({ analysis }: { analysis: Analysis }) {
  const message = useCoverageMessage(analysis);
  return message ? (
    <Banner icon="map-marker-off-outline" message={message} testID="banner-coverage" />
  ) : null;
}
