import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Route } from '../../lib/api.gen';
import { Row, Text } from '../common';
import { ScoreSheet } from '../routeDetail/ScoreSheet';
import { RouteFigures } from '../routes/RouteFigures';
import { RiskLabel, ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';
import { AuthorRow } from './RiderRow';

/** The name, figures, dated score, author and description of a public route. */
export function PublicRouteSummary({ route }: { route: Route }) {
  const { analysis, publication } = route;
  const { t } = useTranslation(['community', 'common']);
  const { formatDate } = useFormatter();
  const [isScoreOpen, setIsScoreOpen] = useState(false);

  return (
    <>
      <Row style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" variant="routeTitle">
            {route.name}
          </Text>
          <RouteFigures
            distanceM={route.distanceM}
            gainM={route.gainM}
            suffix={t(`common:bikeType.${route.bikeType}`)}
          />
          {analysis && (
            <Text variant="secondary" color="textMuted">
              <RiskLabel score={analysis.score} />
              {` · ${t('route.checkedOn', { date: formatDate(analysis.createdAt) })}`}
            </Text>
          )}
        </View>
        <ScoreBadge score={route.score} size="large" onPress={() => setIsScoreOpen(true)} />
      </Row>
      {analysis && <ScoreNotes summary={analysis} />}
      {publication && <AuthorRow author={publication.author} />}
      {publication?.description ? <Text selectable>{publication.description}</Text> : null}
      {analysis && (
        <ScoreSheet
          analysis={analysis}
          isOpen={isScoreOpen}
          onClose={() => setIsScoreOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
