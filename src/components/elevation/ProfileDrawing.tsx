import { Fragment, memo } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import {
  listHazardStretches,
  listUncheckedStretches,
  type ColoredStretch,
} from '../../geometry/stretches';
import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard, Route } from '../../lib/api.gen';
import { useTheme } from '../../styles';
import { useHazardLineColors } from '../hazards/useHazardLineColors';
import { AxisLabel, LABEL_FONT_SIZE } from './AxisLabel';
import {
  buildBands,
  convertDistanceToX,
  convertElevationToY,
  listTicks,
  type Plot,
} from './chartLayout';

export const DISTANCE_AXIS_HEIGHT = 20;
export const STRIP_ROW_HEIGHT = 12;
const STRIP_HEIGHT = 7;
const STRIP_GAP = 1.5;
const MAX_ELEVATION_TICK_COUNT = 4;
const MIN_ELEVATION_TICK_SPACING = 14;
const MAX_DISTANCE_TICK_COUNT = 6;

interface ProfileDrawingProps {
  route: Pick<Route, 'profile' | 'analysis'>;
  hazards: readonly Hazard[];
  strip?: readonly ColoredStretch[];
  plot: Plot;
  width: number;
  height: number;
}

export const ProfileDrawing = memo(function ProfileDrawingView({
  route,
  hazards,
  strip = [],
  plot,
  width,
  height,
}: ProfileDrawingProps) {
  const { colors } = useTheme();
  const bands = buildBands(
    plot,
    route.profile,
    listHazardStretches(hazards, useHazardLineColors()),
    listUncheckedStretches(route.analysis),
  );
  return (
    <Svg width={width} height={height}>
      <Axes plot={plot} height={height} />
      {bands.map(({ startDistanceM, color, isUnchecked, areaPath, linePath }) => (
        <Fragment key={startDistanceM}>
          <Path
            d={areaPath}
            fill={color ?? (isUnchecked ? colors.unchecked : colors.primary)}
            fillOpacity={color ? 0.3 : 0.22}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={color ?? (isUnchecked ? colors.unchecked : colors.track)}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeDasharray={isUnchecked ? '4 3' : undefined}
          />
        </Fragment>
      ))}
      {strip.map(({ startDistanceM, endDistanceM, color }) => {
        const x = convertDistanceToX(plot, startDistanceM);
        return (
          <Rect
            key={startDistanceM}
            x={x}
            y={plot.bottom + STRIP_ROW_HEIGHT - STRIP_HEIGHT}
            width={Math.max(convertDistanceToX(plot, endDistanceM) - x - STRIP_GAP, 1)}
            height={STRIP_HEIGHT}
            rx={STRIP_HEIGHT / 2}
            fill={color}
          />
        );
      })}
    </Svg>
  );
});

function Axes({ plot, height }: Pick<ProfileDrawingProps, 'plot' | 'height'>) {
  const { colors } = useTheme();
  const { units, formatNumber } = useFormatter();

  const { domain } = plot;
  const elevationTickCount = Math.min(
    Math.floor((plot.bottom - plot.top) / MIN_ELEVATION_TICK_SPACING),
    MAX_ELEVATION_TICK_COUNT,
  );
  const elevationTicksM = domain
    ? listTicks(domain.minM, domain.maxM, units.elevation.size, elevationTickCount)
    : [];
  const distanceTicksM = listTicks(0, plot.lengthM, units.distance.size, MAX_DISTANCE_TICK_COUNT);
  const distanceStep = (distanceTicksM[1] ?? plot.lengthM) / units.distance.size;
  const fractionDigits = Math.max(Math.ceil(-Math.log10(distanceStep)), 0);

  return (
    <>
      {elevationTicksM.map(elevationM => {
        const y = convertElevationToY(plot, elevationM);
        return (
          <Fragment key={elevationM}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
            <AxisLabel x={0} y={y + LABEL_FONT_SIZE / 3}>
              {formatNumber(elevationM / units.elevation.size)}
            </AxisLabel>
          </Fragment>
        );
      })}
      {distanceTicksM.map(distanceM => (
        <AxisLabel
          key={distanceM}
          x={convertDistanceToX(plot, distanceM)}
          y={height - LABEL_FONT_SIZE / 3}
          textAnchor={distanceM === 0 ? 'start' : 'middle'}
        >
          {distanceM === 0
            ? `0 ${units.distance.symbol}`
            : formatNumber(distanceM / units.distance.size, { fractionDigits })}
        </AxisLabel>
      ))}
    </>
  );
}
