import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { StartDay } from '../../lib/api.gen';
import { createStyles, radii, sizes, spacing } from '../../styles';
import { startRatingColors } from '../../styles/weatherColors';
import { hasOnlyPoorStarts } from '../../utils/startTimes';
import { Icon, Text, Touchable } from '../common';
import { CenteredScroller } from './CenteredScroller';
import { capitalizeText, useWeatherTexts } from './useWeatherTexts';
import { getCondition, getConditionIconName } from './weatherConditions';

/** Half the gap between two tiles. It is part of the touch target. */
const TILE_MARGIN = 2;

interface DayStripProps {
  days: readonly StartDay[];
  selectedDate: string;
  onSelect: (day: StartDay) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation('weather');
  const { formatWeekday, formatLongDate } = useFormatter();
  const { getConditionName } = useWeatherTexts();
  const { isShort } = useWindowClass();
  const styles = useStyles();
  return (
    <CenteredScroller
      aria-label={t('start.days')}
      optionCount={days.length}
      selectedIndex={days.findIndex(({ date }) => date === selectedDate)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map(day => {
        const isSelected = day.date === selectedDate;
        const color = isSelected ? 'link' : 'textMuted';
        const isPoor = hasOnlyPoorStarts(day);
        const facts = [
          formatLongDate(day.date),
          getConditionName(day.code),
          isPoor && t('start.rating.poor'),
        ];
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            aria-label={facts.filter(Boolean).join(', ')}
            onPress={() => onSelect(day)}
            style={styles.target}
            testID="start-day"
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <View style={isShort ? styles.inlineDate : styles.stackedDate}>
                <Text variant="caption" color={color}>
                  {capitalizeText(formatWeekday(day.date))}
                </Text>
                <Text variant="secondaryStrong" color={isSelected ? 'link' : 'text'}>
                  {dayjs(day.date).date()}
                </Text>
              </View>
              <Icon name={getConditionIconName(getCondition(day.code))} size={22} color={color} />
              {isPoor && (
                <Icon
                  name="alert"
                  size={12}
                  color={startRatingColors.poor.fill}
                  style={styles.badge}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </CenteredScroller>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen - TILE_MARGIN },
  target: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: TILE_MARGIN },
  tile: {
    minWidth: sizes.touchTarget - 2 * TILE_MARGIN,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: TILE_MARGIN,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
  },
  stackedDate: { alignItems: 'center', gap: 1 },
  inlineDate: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs,
  },
  badge: { position: 'absolute', right: 1, bottom: 2 },
  selectedTile: { borderColor: colors.track, backgroundColor: colors.selectedSurface },
}));
