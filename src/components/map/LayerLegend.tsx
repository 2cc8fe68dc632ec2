import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import {
  roadTypeColors,
  speedClassColors,
  surfaceColors,
  weatherClassColors,
} from '../../styles/layerColors';
import { Card, Text } from '../common';
import { Legend, type LegendItem } from './Legend';
import {
  MAX_CALM_SPEED_KMH,
  MAX_URBAN_SPEED_KMH,
  MIN_BREEZY_WIND_KMH,
  MIN_FAST_SPEED_KMH,
  type PremiumLayer,
} from './trackLayers';

interface LayerLegendProps {
  layer: PremiumLayer;
  analysis: Analysis;
}

export function LayerLegend({ layer, analysis }: LayerLegendProps) {
  const { t } = useTranslation('explore');
  const attribution = layer === 'weather' && analysis.weather?.attribution;
  return (
    <Card isFloating style={useStyles().card} testID="layer-legend">
      <Text variant="captionStrong">
        {t(`layers.${layer}.title`)}
        {attribution ? (
          <Text variant="caption" color="textMuted">{` · ${attribution}`}</Text>
        ) : null}
      </Text>
      <Legend items={useLegendItems({ layer, analysis })} />
    </Card>
  );
}

/** Road types and surfaces are limited to those on the route. Unknown always comes last. */
function useLegendItems({ layer, analysis: { segments } }: LayerLegendProps): LegendItem[] {
  const { t } = useTranslation(['explore', 'score', 'common']);
  const { formatSpeed } = useFormatter();
  const unknownLabel = t('common:figures.unknown');

  switch (layer) {
    case 'roadType':
      return listWithUnknownLast(segments.map(({ roadType }) => roadType)).map(roadType => ({
        label: t(`score:roadType.${roadType}`),
        color: roadTypeColors[roadType],
      }));
    case 'surface':
      return listWithUnknownLast(segments.map(({ surface }) => surface)).map(surface => ({
        label: t(`score:surface.${surface}`),
        color: surfaceColors[surface],
      }));
    case 'speedLimit': {
      const { calm, urban, moderate, fast, unknown } = speedClassColors;
      return [
        { label: t('legend.upTo', { speed: formatSpeed(MAX_CALM_SPEED_KMH) }), color: calm },
        { label: t('legend.upTo', { speed: formatSpeed(MAX_URBAN_SPEED_KMH) }), color: urban },
        { label: t('legend.under', { speed: formatSpeed(MIN_FAST_SPEED_KMH) }), color: moderate },
        { label: t('legend.atLeast', { speed: formatSpeed(MIN_FAST_SPEED_KMH) }), color: fast },
        { label: unknownLabel, color: unknown },
      ];
    }
    case 'weather': {
      const { dry, breezy, wet, adverse, unknown } = weatherClassColors;
      return [
        { label: t('legend.dry'), color: dry },
        { label: t('legend.breezy', { speed: formatSpeed(MIN_BREEZY_WIND_KMH) }), color: breezy },
        { label: t('legend.wet'), color: wet },
        { label: t('score:hazardType.weather'), color: adverse },
        { label: unknownLabel, color: unknown },
      ];
    }
  }
}

function listWithUnknownLast<Value extends string>(values: readonly Value[]) {
  return [...new Set(values.filter(value => value !== 'unknown')), 'unknown' as const];
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    maxWidth: '100%',
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raisedSurface,
  },
}));
