import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { IconText } from '../common';

/** What the analysis checked, the age of that data, and the credits of every source. */
export function CheckedSources({ route }: { route: Pick<Route, 'analysis' | 'profile'> }) {
  const { t } = useTranslation('route');
  const { formatPercent, formatDate, formatRelativeTime } = useFormatter();
  const { analysis, profile } = route;
  const terrainCredits = profile.attribution ? [profile.attribution] : [];
  if (!analysis) {
    return <Credits credits={terrainCredits} />;
  }
  const { sources, checkedPercent, uncheckedSources } = analysis;

  function describeSource(source: 'incidents' | 'weather'): string {
    const { status, dataAt } = sources[source];
    return status === 'checked'
      ? t(`sources.${source}.checked`, { age: dataAt ? formatRelativeTime(dataAt) : '' }).trim()
      : t(`sources.${source}.${status}`);
  }

  const facts = [
    t('sources.checkedShare', { percent: formatPercent(checkedPercent) }),
    sources.roads.dataAt && t('sources.mapDate', { date: formatDate(sources.roads.dataAt) }),
    describeSource('incidents'),
    // Public and saved copies have no start time.
    analysis.weatherFor === null ? t('sources.weather.excluded') : describeSource('weather'),
  ];
  const sourceCredits = Object.values(sources).flatMap(({ attributions }) => attributions);
  const isComplete = uncheckedSources.length === 0;

  return (
    <View style={styles.sources} testID="checked-sources">
      <IconText
        icon={isComplete ? 'check-decagram-outline' : 'alert-circle-outline'}
        iconColor={isComplete ? 'link' : 'warning'}
        variant="caption"
      >
        {facts.filter(Boolean).join(' · ')}
      </IconText>
      <Credits credits={[...sourceCredits, ...terrainCredits]} />
    </View>
  );
}

function Credits({ credits }: { credits: readonly string[] }) {
  return credits.length > 0 ? (
    <IconText icon="database-outline" variant="caption">
      {[...new Set(credits)].join(' · ')}
    </IconText>
  ) : null;
}

const styles = StyleSheet.create({
  sources: { gap: spacing.sm, marginTop: spacing.sm },
});
