import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRating } from '../../hooks/useRating';
import { useUser } from '../../hooks/useUser';
import type { Route } from '../../lib/api.gen';
import { sizes, spacing } from '../../styles';
import { Card, Icon, StatFigure, Text, Touchable } from '../common';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** The average rating, beside the user's own stars. */
export function RatingCard({ route }: { route: Route }) {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormatter();
  const isOwnRoute = useUser().id === route.ownerId;
  const { rating, setRating } = useRating(route);
  const { averageRating, ratingCount, myRating } = rating;

  return (
    <Card style={styles.card}>
      <StatFigure
        value={averageRating === null ? '–' : formatNumber(averageRating, { fractionDigits: 1 })}
        label={ratingCount === 0 ? t('rating.none') : t('rating.count', { count: ratingCount })}
        style={styles.average}
        testID="average-rating"
      />
      {isOwnRoute ? (
        <Text variant="secondary" color="textMuted" style={styles.ownRouteNote}>
          {t('rating.ownRoute')}
        </Text>
      ) : (
        <StarPicker value={myRating} onChange={setRating} />
      )}
    </Card>
  );
}

function StarPicker({ value, onChange }: { value: number | null; onChange(stars: number): void }) {
  const { t } = useTranslation('community');
  const label = t(value === null ? 'rating.prompt' : 'rating.own');
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.stars}>
        {STAR_VALUES.map(stars => {
          const isFilled = stars <= (value ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-checked={stars === value}
              aria-label={t('rating.stars', { count: stars })}
              onPress={() => stars !== value && onChange(stars)}
              style={styles.star}
              testID={`rating-star-${stars}`}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={32}
                color={isFilled ? 'star' : 'textMuted'}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  average: { alignSelf: 'center' },
  ownRouteNote: { flexGrow: 1, flexBasis: 150 },
  // Aligns the stars, rather than their touch targets, with the card's padding.
  stars: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  star: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
