import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../styles';
import { metricColors } from '../../styles/weatherColors';
import { Row, Text } from '../common';
import { Legend } from '../map/Legend';
import { SECONDARY_DASH_PATTERN } from './MetricChart';
import type { Metric } from './weatherMetrics';

const DASH_WIDTH = 18;

export function MetricLegend({ metric, hasGaps }: { metric: Metric; hasGaps: boolean }) {
  const { t } = useTranslation(['weather', 'score']);
  const { colors } = useTheme();
  const { units, getTemperatureParts } = useFormatter();
  const unitSymbols = {
    temperature: getTemperatureParts(0)[0]?.unit,
    rain: `${units.precipitation.symbol}/h`,
    wind: units.speed.symbol,
  };
  const label = `${t(`metric.${metric}.primary`)} (${unitSymbols[metric]})`;
  return (
    <Row canWrap>
      <Legend items={[{ label, color: metricColors[metric] }]} />
      <Row gap="xs">
        <Svg width={DASH_WIDTH} height={2}>
          <Line
            x2={DASH_WIDTH}
            y1={1}
            y2={1}
            stroke={colors.textMuted}
            strokeWidth={1.5}
            strokeDasharray={SECONDARY_DASH_PATTERN}
          />
        </Svg>
        <Text variant="caption" color="textMuted">
          {t(`metric.${metric}.secondary`)}
        </Text>
      </Row>
      {hasGaps && (
        <Legend items={[{ label: t('score:unchecked.weather'), color: colors.unchecked }]} />
      )}
    </Row>
  );
}
