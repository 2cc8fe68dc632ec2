import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles';
import { getScoreLevel, MAX_SCORE } from '../../utils/score';
import { Icon, Text, Touchable } from '../common';

const MAX_BADGE_FONT_SCALE = 1.3;

interface ScoreBadgeProps {
  score: number | null;
  size?: 'small' | 'large';
  onPress?: () => void;
  testID?: string;
}

/** Accompany it with `ScoreNotes`: a score alone can hide a severe hazard or an unchecked source. */
export function ScoreBadge({
  score,
  size = 'small',
  onPress,
  testID = 'score-badge',
}: ScoreBadgeProps) {
  const { t } = useTranslation('score');
  const level = getScoreLevel(score);
  const backgroundColor = useTheme().scoreColors[level];
  const risk = t(`risk.${level}`);
  const label = score === null ? risk : t('badge', { score, risk });
  const isLarge = size === 'large';

  const badge = (
    <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor }]}>
      {score === null ? (
        <Icon name="help" size={isLarge ? 26 : 18} color="onFill" />
      ) : (
        <Text
          variant="figure"
          color="onFill"
          maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
          style={isLarge ? styles.largeScore : styles.score}
        >
          {score}
          <Text
            variant={isLarge ? 'bodyStrong' : 'captionStrong'}
            color="onFill"
            maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
          >
            /{MAX_SCORE}
          </Text>
        </Text>
      )}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.target} testID={testID}>
      {badge}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} testID={testID}>
      {badge}
    </View>
  );
}

/** The score in words and in its colour. It can be nested in another text. */
export function RiskLabel({ score }: { score: number | null }) {
  const { t } = useTranslation('score');
  const level = getScoreLevel(score);
  return (
    <Text variant="secondaryStrong" color={useTheme().scoreTextColors[level]}>
      {t(`risk.${level}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  badge: {
    minWidth: 44,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  largeBadge: { minWidth: 58, minHeight: 56, borderRadius: 16 },
  score: { fontSize: 18 },
  largeScore: { fontSize: 28, lineHeight: 36 },
});
