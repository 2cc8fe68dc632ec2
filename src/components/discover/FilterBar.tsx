import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BIKE_TYPES } from '../../stores/settings';
import { spacing } from '../../styles';
import type { RouteFilters } from '../../utils/discoverFilters';
import { MAX_SCORE } from '../../utils/score';
import { Chip, ChipRow, OptionSheet } from '../common';
import { RangeSheet, useRangeLabel } from './RangeSheet';

const MIN_SCORES = [2, 3, 4, 5] as const;
const AUTHOR_GROUPS = ['everyone', 'followed'] as const;

type FilterName = keyof RouteFilters;

interface FilterBarProps {
  filters: RouteFilters;
  onChange: (filters: RouteFilters) => void;
}

/** A chip per filter, which shows its value when it has one and opens its sheet. */
export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation(['community', 'common']);
  const [openSheet, setOpenSheet] = useState<FilterName | null>(null);

  const formatMinScore = (score: number) =>
    t(score === MAX_SCORE ? 'filters.maxScore' : 'filters.minScore', { score });

  const valueLabels: Record<FilterName, string | null> = {
    distance: useRangeLabel('distance', filters.distance),
    gain: useRangeLabel('elevation', filters.gain),
    bikeType: filters.bikeType && t(`common:bikeType.${filters.bikeType}`),
    minScore: filters.minScore === null ? null : formatMinScore(filters.minScore),
    authors: filters.authors === 'followed' ? t('filters.followed') : null,
  };

  function getChipProps(name: FilterName, title: string) {
    const valueLabel = valueLabels[name];
    return {
      label: valueLabel ?? title,
      'aria-label': valueLabel ? `${title}: ${valueLabel}` : title,
      isSelected: valueLabel !== null,
      onPress: () => setOpenSheet(name),
      testID: `filter-${name}`,
    };
  }

  function getSheetProps<Name extends FilterName>(name: Name) {
    return {
      isOpen: openSheet === name,
      onClose: () => setOpenSheet(null),
      onChange: (value: RouteFilters[Name]) => onChange({ ...filters, [name]: value }),
    };
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          icon="map-marker-distance"
          {...getChipProps('distance', t('common:figures.distance'))}
        />
        <Chip icon="trending-up" {...getChipProps('gain', t('filters.gain'))} />
        <Chip icon="bike" {...getChipProps('bikeType', t('filters.bikeType'))} />
        <Chip icon="shield-half-full" {...getChipProps('minScore', t('filters.score'))} />
        <Chip icon="account-multiple-outline" {...getChipProps('authors', t('filters.authors'))} />
      </ChipRow>
      <RangeSheet
        title={t('common:figures.distance')}
        dimension="distance"
        range={filters.distance}
        {...getSheetProps('distance')}
      />
      <RangeSheet
        title={t('common:figures.gain')}
        dimension="elevation"
        range={filters.gain}
        {...getSheetProps('gain')}
      />
      <OptionSheet
        title={t('filters.bikeType')}
        value={filters.bikeType}
        options={[
          { value: null, label: t('filters.anyBikeType') },
          ...BIKE_TYPES.map(value => ({ value, label: t(`common:bikeType.${value}`) })),
        ]}
        {...getSheetProps('bikeType')}
      />
      <OptionSheet
        title={t('filters.scoreTitle')}
        description={t('filters.scoreDescription')}
        value={filters.minScore}
        options={[
          { value: null, label: t('filters.anyScore') },
          ...MIN_SCORES.map(value => ({ value, label: formatMinScore(value) })),
        ]}
        {...getSheetProps('minScore')}
      />
      <OptionSheet
        title={t('filters.authorsTitle')}
        value={filters.authors}
        options={AUTHOR_GROUPS.map(value => ({ value, label: t(`filters.${value}`) }))}
        {...getSheetProps('authors')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
