import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Units } from '../../lib/api.gen';
import { useSettingsStore } from '../../stores/settings';
import { spacing } from '../../styles';
import { OPEN_RANGE, setRangeEnd, type MetreRange } from '../../utils/discoverFilters';
import { Button, ButtonRow, Chip, Row, Sheet, Text, type SheetProps } from '../common';

type Dimension = 'distance' | 'elevation';

/** In each system's own unit, so that every choice is a round number. */
const RANGE_STEPS: Record<Dimension, Record<Units, number[]>> = {
  distance: { metric: [20, 40, 60, 80, 100, 150], imperial: [10, 25, 40, 50, 60, 100] },
  elevation: {
    metric: [250, 500, 1000, 1500, 2000, 3000],
    imperial: [1000, 2000, 3000, 5000, 7000, 10_000],
  },
};

const RANGE_ENDS = [
  { end: 'minM', name: 'minimum' },
  { end: 'maxM', name: 'maximum' },
] as const;

interface RangeSheetProps extends SheetProps {
  dimension: Dimension;
  range: MetreRange;
  onChange: (range: MetreRange) => void;
}

export function RangeSheet({ dimension, range, onChange, ...sheetProps }: RangeSheetProps) {
  const { t } = useTranslation(['community', 'common']);
  const { units, formatNumber } = useFormatter();
  const unitSystem = useSettingsStore(settings => settings.units);
  const { size, symbol } = units[dimension];
  const choices = [
    { valueM: null, label: t('filters.noLimit') },
    ...RANGE_STEPS[dimension][unitSystem].map(step => ({
      valueM: step * size,
      label: `${formatNumber(step)} ${symbol}`,
    })),
  ];

  function clearRange() {
    onChange(OPEN_RANGE);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {RANGE_ENDS.map(({ end, name }) => (
        <View key={end}>
          <Text role="heading" variant="secondaryStrong">
            {t(`filters.${name}`)}
          </Text>
          {/* A chip's touch target is taller than its pill, which already separates the lines. */}
          <Row gap="sm" rowGap={0} canWrap style={styles.choices}>
            {choices.map(({ valueM, label }) => (
              <Chip
                key={label}
                label={label}
                aria-label={`${t(`filters.${name}`)}: ${label}`}
                isSelected={range[end] === valueM}
                onPress={() => onChange(setRangeEnd(range, end, valueM))}
                testID={`${name}-${valueM}`}
              />
            ))}
          </Row>
        </View>
      ))}
      <ButtonRow>
        <Button label={t('filters.clear')} variant="secondary" onPress={clearRange} />
        <Button
          label={t('common:actions.done')}
          onPress={() => sheetProps.onClose()}
          testID="sheet-confirm"
        />
      </ButtonRow>
    </Sheet>
  );
}

/** `20–60 km`, `From 20 km` or `Up to 60 km`; null for an open range. */
export function useRangeLabel(dimension: Dimension, { minM, maxM }: MetreRange): string | null {
  const { t } = useTranslation('community');
  const { units, formatNumber } = useFormatter();
  const { size, symbol } = units[dimension];
  const formatEnd = (valueM: number) => `${formatNumber(valueM / size)} ${symbol}`;

  if (minM === null) {
    return maxM === null ? null : t('filters.upTo', { value: formatEnd(maxM) });
  }
  return maxM === null
    ? t('filters.from', { value: formatEnd(minM) })
    : `${formatNumber(minM / size)}–${formatEnd(maxM)}`;
}

const styles = StyleSheet.create({
  choices: { marginVertical: spacing.xs },
});
