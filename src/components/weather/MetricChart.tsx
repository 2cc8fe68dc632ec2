import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../styles';
import { metricColors } from '../../styles/weatherColors';
import { AxisLabel, LABEL_FONT_SIZE } from '../elevation/AxisLabel';
import { convertDistanceToX, type Plot } from '../elevation/chartLayout';
import { buildMetricSeries, type Metric } from './weatherMetrics';
import type { SampleSection } from './weatherSections';

const CHART_HEIGHT = 80;
const PLOT_TOP = 14;
const PLOT_BOTTOM = CHART_HEIGHT - 6;
const MAX_BAR_GAP = 2;
const DOT_RADIUS = 2.5;
/** With more samples than this, their dots would hide the line. */
const MAX_DOT_COUNT = 30;
export const SECONDARY_DASH_PATTERN = '4 3';

interface MetricChartProps {
  metric: Metric;
  sections: readonly SampleSection[];
  /** The elevation profile's, whose distance axis the chart shares. */
  plot: Plot;
  width: number;
  selectedIndex: number | null;
}

/** One metric along the route. A section without a forecast is shaded, and breaks the lines. */
export function MetricChart({ metric, sections, plot, width, selectedIndex }: MetricChartProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const color = metricColors[metric];
  const samples = sections.map(({ sample }) => sample);
  const { primary, secondary, domain, ticks } = buildMetricSeries(samples, metric, formatter);
  const convertValueToY = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]);
  const createLinePath = line<number | null>()
    .defined(value => value !== null)
    .x((_value, index) => convertDistanceToX(plot, samples[index]!.distanceM))
    .y(value => convertValueToY(value!))
    .curve(curveMonotoneX);
  const fractionDigits = Math.max(...ticks.map(tick => String(tick).split('.')[1]?.length ?? 0));

  function renderSection({ startDistanceM, endDistanceM, sample }: SampleSection, index: number) {
    const value = primary[index] ?? null;
    const x = convertDistanceToX(plot, startDistanceM);
    const sectionWidth = convertDistanceToX(plot, endDistanceM) - x;
    const barGap = Math.min(sectionWidth / 4, MAX_BAR_GAP);
    const column = { x, y: PLOT_TOP, width: sectionWidth, height: PLOT_BOTTOM - PLOT_TOP };
    if (value === null) {
      return <Rect key={index} {...column} fill={colors.unchecked} fillOpacity={0.25} />;
    }
    const y = convertValueToY(value);
    return (
      <Fragment key={index}>
        {index === selectedIndex && <Rect {...column} fill={color} fillOpacity={0.15} />}
        {metric === 'rain' && (
          <Rect
            x={x}
            y={y}
            width={sectionWidth - barGap}
            height={PLOT_BOTTOM - y}
            rx={2}
            fill={color}
          />
        )}
        {metric !== 'rain' && samples.length <= MAX_DOT_COUNT && (
          <Circle
            cx={convertDistanceToX(plot, sample.distanceM)}
            cy={y}
            r={DOT_RADIUS}
            fill={color}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map(tick => {
        const y = convertValueToY(tick);
        return (
          <Fragment key={tick}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
            <AxisLabel x={0} y={y + LABEL_FONT_SIZE / 3}>
              {formatter.formatNumber(tick, { fractionDigits })}
            </AxisLabel>
          </Fragment>
        );
      })}
      {sections.map(renderSection)}
      <Path
        d={createLinePath(secondary) ?? ''}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeDasharray={SECONDARY_DASH_PATTERN}
      />
      {metric === 'rain' ? (
        <AxisLabel x={plot.right} y={PLOT_TOP - LABEL_FONT_SIZE / 3} textAnchor="end">
          {formatter.formatPercent(100)}
        </AxisLabel>
      ) : (
        <Path d={createLinePath(primary) ?? ''} fill="none" stroke={color} strokeWidth={2.5} />
      )}
    </Svg>
  );
}
