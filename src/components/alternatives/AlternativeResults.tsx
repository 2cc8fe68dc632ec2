import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { AlternativePage, Analysis, Hazard } from '../../lib/api.gen';
import { Banner, LinkCard, Text } from '../common';
import { HazardCard } from '../hazards/HazardCard';
import { AlternativeCard } from './AlternativeCard';

interface AlternativeResultsProps {
  page: AlternativePage;
  analysis: Analysis;
  hazard: Hazard;
  selectedId: string | undefined;
  onSelect: (alternativeId: string) => void;
}

/** The detours, a better start for a weather hazard, or the advice when there is neither. */
export function AlternativeResults({
  page: { items, betterStart },
  analysis,
  hazard,
  selectedId,
  onSelect,
}: AlternativeResultsProps) {
  const { t } = useTranslation('explore');
  const { formatDayTime } = useFormatter();
  const navigation = useNavigation();

  if (items.length > 0) {
    const names = new Set(items.map(item => item.viaRoadLabel || item.viaRoadType));
    return items.map((alternative, index) => (
      <AlternativeCard
        key={alternative.id}
        alternative={alternative}
        analysis={analysis}
        optionNumber={names.size < items.length ? index + 1 : undefined}
        isSelected={alternative.id === selectedId}
        onPress={() => onSelect(alternative.id)}
      />
    ));
  }

  if (betterStart) {
    const { startAt, hazardCount } = betterStart;
    return (
      <>
        <Text color="textMuted">{t('alternatives.weatherIntro', { detail: hazard.detail })}</Text>
        <LinkCard
          icon="clock-check-outline"
          title={formatDayTime(startAt)}
          description={
            hazardCount === 0
              ? t('alternatives.startWithoutHazards')
              : t('alternatives.startWithHazards', { count: hazardCount })
          }
          onPress={() => navigation.navigate('Weather', { routeId: analysis.routeId, startAt })}
          testID="better-start"
        />
      </>
    );
  }

  const emptyResult = hazard.type === 'weather' ? 'noBetterStart' : 'noDetour';
  return (
    <>
      <Banner
        icon="sign-direction-remove"
        title={t(`alternatives.${emptyResult}.title`)}
        message={t(`alternatives.${emptyResult}.message`)}
        testID="no-alternatives"
      />
      <HazardCard hazard={hazard} />
    </>
  );
}
