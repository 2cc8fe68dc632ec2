import dayjs from 'dayjs';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { interpolateValue } from '../../geometry/interpolation';
import { useFormatter } from '../../hooks/useFormatter';
import type { StartDay, StartOption, StartRating } from '../../lib/api.gen';
import { createStyles, radii, sizes, spacing } from '../../styles';
import { startRatingColors } from '../../styles/weatherColors';
import { findHourIndex, getStartDate, START_NOW } from '../../utils/startTimes';
import { Icon, Text, Touchable, type IconName } from '../common';
import { CenteredScroller } from './CenteredScroller';
import type { StartSelection } from './StartStepper';

const BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 16;
const MAX_BAR_HEIGHT = 40;
const MARK_SIZE = 13;

const RATING_ICONS: Partial<Record<StartRating, IconName>> = { best: 'star', poor: 'alert' };

/** One bar per start hour of `day`, as tall as its discomfort. Today begins with now. */
export function HourStrip({ day, startAt, onChange }: StartSelection & { day: StartDay }) {
  const { t } = useTranslation(['weather', 'score']);
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const isToday = day.date === getStartDate(START_NOW);
  const firstHourIndex = isToday ? 1 : 0;
  const selectedHourIndex = findHourIndex(day, startAt);

  function describeStart(start: StartOption): string {
    const facts = [
      formatTime(start.startAt),
      t(`start.rating.${start.rating}`),
      start.hazardCount > 0 && t('score:hazardCount', { count: start.hazardCount }),
      !start.isDaylight && t('start.dark'),
    ];
    return facts.filter(Boolean).join(', ');
  }

  return (
    <CenteredScroller
      aria-label={t('start.hours')}
      optionCount={firstHourIndex + day.starts.length}
      selectedIndex={firstHourIndex + selectedHourIndex}
      contentContainerStyle={styles.content}
    >
      {isToday && (
        <HourOption
          label={t('start.now')}
          description={t('start.startNow')}
          isSelected={startAt === START_NOW}
          onPress={() => onChange(START_NOW)}
          testID="start-now"
        >
          <Icon name="clock-outline" size={22} color="textMuted" />
        </HourOption>
      )}
      {day.starts.map((start, index) => {
        const hour = dayjs(start.startAt).hour();
        return (
          <HourOption
            key={start.startAt}
            label={String(hour)}
            description={describeStart(start)}
            isSelected={index === selectedHourIndex}
            onPress={() => onChange(start.startAt)}
            testID={`start-hour-${hour}`}
          >
            <RatingBar {...start} />
          </HourOption>
        );
      })}
    </CenteredScroller>
  );
}

interface HourOptionProps extends PropsWithChildren {
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
}

function HourOption({ label, description, isSelected, children, ...props }: HourOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={description}
      style={styles.option}
      {...props}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textMuted'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function RatingBar({ rating, discomfort, isDaylight }: StartOption) {
  const styles = useStyles();
  if (rating === 'unavailable' || discomfort === null) {
    return (
      <View style={[styles.bar, styles.unavailableBar]}>
        <Icon name="help" size={MARK_SIZE} color="textMuted" />
      </View>
    );
  }
  const { fill, mark } = startRatingColors[rating];
  const icon = RATING_ICONS[rating] ?? (isDaylight ? null : 'moon-waning-crescent');
  const height = interpolateValue(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT, discomfort);
  return (
    <View style={[styles.bar, { height, backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={MARK_SIZE} color={mark} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: MAX_BAR_HEIGHT + 28,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.input, borderColor: colors.surface },
  selectedRing: { borderColor: colors.text },
  bar: { width: BAR_WIDTH, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  // At full height, because a low bar reads as a good start.
  unavailableBar: {
    height: MAX_BAR_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.unchecked,
  },
}));
